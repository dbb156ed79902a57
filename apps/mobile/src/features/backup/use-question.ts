import { useEffect, useRef, useState, type ReactNode } from "react";

export type Answers = { readonly onConfirm: () => void; readonly onClose: () => void };

export type Ask = (renderDialog: (answers: Answers) => ReactNode) => Promise<boolean>;

/** `ask` resolves to false once the component has unmounted, because its caller may hold a lock. */
export function useQuestion(): { readonly question: ReactNode; readonly ask: Ask } {
  const [question, setQuestion] = useState<ReactNode>(null);
  const isMounted = useRef(false);
  const declineQuestion = useRef(() => {});

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      declineQuestion.current();
    };
  }, []);

  const ask: Ask = (renderDialog) =>
    new Promise<boolean>((resolve) => {
      const onClose = () => resolve(false);
      if (!isMounted.current) return onClose();
      declineQuestion.current = onClose;
      setQuestion(renderDialog({ onConfirm: () => resolve(true), onClose }));
    }).finally(() => setQuestion(null));

  return { question, ask };
}
