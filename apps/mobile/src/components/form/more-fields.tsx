import { useState, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";

type MoreFieldsProps = {
  readonly label: string;
  /** Shows the fields without a tap, for a user who fills them in. */
  readonly isExpanded: boolean;
  readonly testID?: string;
  readonly children: ReactNode;
};

/** Optional fields, behind one row until they are needed. */
export function MoreFields({
  label,
  isExpanded,
  testID = "action-more",
  children,
}: MoreFieldsProps): ReactNode {
  const [isOpened, setIsOpened] = useState(false);
  if (isExpanded || isOpened) return children;
  return (
    <Rows>
      <Row
        icon="add"
        onPress={() => setIsOpened(true)}
        testID={testID}
        title={label}
        variant="action"
      />
    </Rows>
  );
}
