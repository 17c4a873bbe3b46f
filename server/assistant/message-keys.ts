// A question and its answer are stored under keys made from the id that the question was sent with.
const QUESTION_PREFIX = 'question:';
export const ANSWER_PREFIX = 'answer:';

export const questionKeyOf = (questionId: string): string => QUESTION_PREFIX + questionId;

export const answerKeyOf = (questionId: string): string => ANSWER_PREFIX + questionKeyOf(questionId);

/** Undefined for a message that the assistant started. */
export const questionIdOf = (key: string): string | undefined =>
  [questionKeyOf(''), answerKeyOf('')].flatMap((start) =>
    key.startsWith(start) ? key.slice(start.length) : [],
  )[0];
