import type { Printable } from "@panetally/services/documents/printable";

const FRAME_ID = "print-frame";

const loadFrame = (html: string, title: string): Promise<HTMLIFrameElement> =>
  new Promise((resolve) => {
    // A frame stays until the next one, as some browsers still read it after `print` returns.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.title = title;
    frame.srcdoc = html;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.addEventListener("load", () => resolve(frame), { once: true });
    document.body.append(frame);
  });

/** Opens the browser's print dialog, which can save the document as a PDF. */
export const sharePdf = async ({ html, fileName }: Printable): Promise<void> => {
  const frame = await loadFrame(html, fileName.replace(/\.pdf$/, ""));
  const appTitle = document.title;
  // Chrome names the saved file after the tab, not the frame.
  document.title = frame.title;
  frame.contentWindow?.print();
  document.title = appTitle;
};
