import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button, type ButtonKind } from './Button';
import { Dialog } from './Dialog';

interface Question<Answer> {
  title: string;
  message: string;
  choices: { label: string; answer: Answer; kind?: ButtonKind }[];
  dismissLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  id: number;
  settle: (answer: unknown) => void;
}

const useQuestions = create<OpenQuestion[]>(() => []);
let askedCount = 0;

/** Shows a dialog and gives the chosen answer, or null when it is dismissed. */
export function askUser<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      id: ++askedCount,
      settle(answer) {
        useQuestions.setState((waiting) => waiting.filter((other) => other !== open), true);
        resolve(answer as Answer | null);
      },
    };
    useQuestions.setState((waiting) => [...waiting, open], true);
  });
}

export async function confirmRemoval(
  title: string,
  message: string,
  label: string,
): Promise<boolean> {
  const choices = [{ label, answer: true, kind: 'destructive' as const }];
  return (await askUser({ title, message, choices })) ?? false;
}

export async function tellUser(title: string, message: string): Promise<void> {
  await askUser({ title, message, choices: [], dismissLabel: 'OK' });
}

/** Renders the oldest open question. Mounted once, at the root. */
export function PromptHost(): ReactElement | null {
  const question = useQuestions((waiting) => waiting.at(0));
  if (!question) return null;
  const { id, title, message, choices, dismissLabel = 'Cancel', settle } = question;
  return (
    // Each question gets new buttons, so a tap meant for the last one cannot answer it.
    <Dialog key={id} title={title} message={message} onClose={() => settle(null)}>
      {choices.map(({ label, answer, kind }) => (
        <Button key={label} label={label} kind={kind} onPress={() => settle(answer)} />
      ))}
      <Button label={dismissLabel} kind="muted" onPress={() => settle(null)} />
    </Dialog>
  );
}
