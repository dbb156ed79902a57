import { createPreview } from "@panetally/services/documents/preview";
import type { Printable } from "@panetally/services/documents/printable";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { FullScreen } from "@/components/ui/full-screen";
import { Overlay } from "@/components/ui/overlay";
import { PageFrame } from "@/components/ui/page-frame";
import { useLocalizer } from "@/hooks/use-localizer";

type PreviewOverlayProps = {
  readonly printable: Printable;
  readonly onShare?: () => void;
  readonly onClose: () => void;
};

export function PreviewOverlay({ printable, onShare, onClose }: PreviewOverlayProps): ReactNode {
  const { t } = useLocalizer();
  const title = t("billing.preview");
  return (
    <Overlay label={title} onDismiss={onClose}>
      <FullScreen
        footer={
          onShare && (
            <Button
              label={t("billing.sharePdf")}
              onPress={onShare}
              testID="action-sharePdf"
              variant="filled"
            />
          )
        }
        onClose={onClose}
        title={title}
      >
        <PageFrame label={title} preview={createPreview(printable)} />
      </FullScreen>
    </Overlay>
  );
}
