/** Opens the share sheet on a phone. A browser copies the text, which the caller then confirms. */
export type ShareText = (message: {
  readonly title: string;
  readonly text: string;
}) => Promise<"shared" | "copied">;
