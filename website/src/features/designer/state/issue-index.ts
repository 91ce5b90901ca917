import { validateDefinition, type DefinitionIssue, type SurveyDefinition } from "@cairnfield/form-engine";

export interface IssueIndex {
  /** Keyed by id, which stays the same while a label is typed and the name follows it. */
  issuesByQuestionId: ReadonlyMap<string, DefinitionIssue[]>;
  surveyIssues: DefinitionIssue[];
}

/** An issue does not name its choice list, so each list is validated alone to find it. */
function indexListIdsByMessage(definition: SurveyDefinition): Map<string, string> {
  const listIdsByMessage = new Map<string, string>();
  for (const list of definition.choiceLists) {
    const issues = validateDefinition({ ...definition, questions: [], choiceLists: [list] });
    for (const { message } of issues) listIdsByMessage.set(message, list.id);
  }
  return listIdsByMessage;
}

/** Assigns each issue to the question in whose editor it can be fixed. */
export function indexIssues(definition: SurveyDefinition, issues: DefinitionIssue[]): IssueIndex {
  const idsByName = new Map(definition.questions.map(({ name, id }) => [name, id]));
  let listIdsByMessage: Map<string, string> | undefined;

  function findQuestionId({ questionName, field, message }: DefinitionIssue): string | undefined {
    if (questionName !== undefined) return idsByName.get(questionName);
    if (field !== "choiceLists") return undefined;
    listIdsByMessage ??= indexListIdsByMessage(definition);
    const listId = listIdsByMessage.get(message);
    return definition.questions.find(({ choiceListId }) => listId !== undefined && choiceListId === listId)
      ?.id;
  }

  const issuesByQuestionId = new Map<string, DefinitionIssue[]>();
  const surveyIssues: DefinitionIssue[] = [];
  for (const issue of issues) {
    const id = findQuestionId(issue);
    if (id === undefined) surveyIssues.push(issue);
    else issuesByQuestionId.set(id, [...(issuesByQuestionId.get(id) ?? []), issue]);
  }
  return { issuesByQuestionId, surveyIssues };
}
