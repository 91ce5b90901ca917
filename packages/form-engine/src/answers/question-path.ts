export interface QuestionPath {
  name: string;
  /** The UUID of the nearest enclosing repeat row. Absent outside a repeat. */
  rowId?: string;
}

export function createQuestionPath(name: string, rowId: string | undefined): QuestionPath {
  return rowId === undefined ? { name } : { name, rowId };
}
