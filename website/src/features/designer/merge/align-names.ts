import type { SurveyDefinition } from "@cairnfield/form-engine";
import { renameQuestion } from "../edits/question-edits";
import { collectReservedNames, createUniqueName } from "../edits/question-names";
import type { Versions } from "./merge-values";

/** Renames each local question whose new name the remote side gave to a different question. */
function resolveNameCollisions({ base, local, remote }: Versions<SurveyDefinition>): SurveyDefinition {
  const baseIdsByName = new Map(base.questions.map(({ name, id }) => [name, id]));
  const remoteIdsByName = new Map(remote.questions.map(({ name, id }) => [name, id]));
  const reservedNames = collectReservedNames(local, new Set(remoteIdsByName.keys()));
  let definition = local;
  for (const { id, name } of local.questions) {
    const remoteId = remoteIdsByName.get(name);
    const baseId = baseIdsByName.get(name);
    if (remoteId === undefined || remoteId === id || baseId === id || baseId === remoteId) continue;
    const uniqueName = createUniqueName(name, reservedNames);
    reservedNames.add(uniqueName);
    definition = renameQuestion(definition, id, uniqueName);
  }
  return definition;
}

function indexNames({ questions }: SurveyDefinition): Map<string, string> {
  return new Map(questions.map(({ id, name }) => [id, name]));
}

/** Repeats each one-sided rename in the other two versions, so that their references follow it. */
function propagateRenames(versions: Versions<SurveyDefinition>): Versions<SurveyDefinition> {
  const localNamesById = indexNames(versions.local);
  const remoteNamesById = indexNames(versions.remote);
  let { base, local, remote } = versions;
  for (const { id, name } of versions.base.questions) {
    const localName = localNamesById.get(id) ?? name;
    const remoteName = remoteNamesById.get(id) ?? name;
    if ((localName === name) === (remoteName === name)) continue;
    const newName = localName === name ? remoteName : localName;
    const isNameInUse = [base, local, remote].some(({ questions }) =>
      questions.some((question) => question.name === newName && question.id !== id),
    );
    if (isNameInUse) continue;
    base = renameQuestion(base, id, newName);
    local = renameQuestion(local, id, newName);
    remote = renameQuestion(remote, id, newName);
  }
  return { base, local, remote };
}

/** Makes each question name mean the same question in all three versions. */
export function alignNames(versions: Versions<SurveyDefinition>): Versions<SurveyDefinition> {
  return propagateRenames({ ...versions, local: resolveNameCollisions(versions) });
}

/** A question that is kept against a deletion may find that the deleting side has reused its name. */
export function renameDuplicates(definition: SurveyDefinition): SurveyDefinition {
  const reservedNames = collectReservedNames(definition);
  const seenNames = new Set<string>();
  const questions = definition.questions.map((question) => {
    const name = seenNames.has(question.name)
      ? createUniqueName(question.name, reservedNames)
      : question.name;
    seenNames.add(name);
    reservedNames.add(name);
    return { ...question, name };
  });
  return { ...definition, questions };
}
