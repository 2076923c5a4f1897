import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Asks for a line of text as well. */
  field?: { label: string; value: string };
}

interface Asked extends Question {
  answer(text: string | null): void;
}

export const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Resolves to the text given, or to null if the user cancels. */
export function ask(question: Question) {
  useQuestion.getState().asked?.answer(null);
  return new Promise<string | null>((resolve) => {
    function answer(text: string | null) {
      useQuestion.setState({ asked: null });
      resolve(text);
    }
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export const confirm = async (question: Question) => (await ask(question)) !== null;
