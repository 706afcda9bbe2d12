/** A failure that is printed as one line, without a stack trace. */
export class StackError extends Error {}
