import type { JSX } from 'react';

interface Props<Choice extends string> {
  title: string;
  choices: readonly Choice[];
  selectedChoice?: Choice;
  onSelect(choice: Choice): void;
}

export function ChoiceGroup<Choice extends string>({
  title,
  choices,
  selectedChoice,
  onSelect,
}: Props<Choice>): JSX.Element {
  return (
    <fieldset>
      <legend>{title}</legend>
      {choices.map((choice) => (
        <button
          key={choice}
          aria-pressed={choice === selectedChoice}
          onClick={() => onSelect(choice)}
        >
          {choice}
        </button>
      ))}
    </fieldset>
  );
}
