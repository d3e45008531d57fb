import { pressButton, pressControl } from './interactions';

/** Chooses one of `optionLabels` for each question of the open quiz, then submits the attempt. */
export async function answerQuiz(optionLabels: string[]) {
  for (const [index, optionLabel] of optionLabels.entries()) {
    await pressControl('radio', optionLabel);
    await pressButton(index === optionLabels.length - 1 ? 'See my score' : 'Next question');
  }
}
