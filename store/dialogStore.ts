import {create} from 'zustand';

type Choice<Answer extends string> = {
  answer: Answer;
  label: string;
  look: 'main' | 'plain' | 'danger';
};

type Question<Answer extends string> = {
  title: string;
  message?: string;
  choices: Choice<Answer>[];
};

export const useDialogStore = create<{
  open: (Question<string> & {settle(answer: string | null): void}) | null;
}>(() => ({open: null}));

export const dismissDialog = () => useDialogStore.getState().open?.settle(null);

/** Null if the question is dismissed, or another takes its place. */
export function ask<const Answer extends string>(question: Question<Answer>) {
  dismissDialog();
  return new Promise<Answer | null>(resolve => {
    const settle = (answer: string | null) => {
      useDialogStore.setState({open: null});
      resolve(answer as Answer | null);
    };
    useDialogStore.setState({open: {...question, settle}});
  });
}

type Warning = {title: string; message?: string; proceed: string; stay: string};

/** Before something is thrown away. Keeping it is the main action. */
export async function confirmLoss({proceed, stay, ...words}: Warning) {
  const answer = await ask({
    ...words,
    choices: [
      {answer: 'proceed', label: proceed, look: 'danger'},
      {answer: 'stay', label: stay, look: 'main'},
    ],
  });
  return answer === 'proceed';
}
