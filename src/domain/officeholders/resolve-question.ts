import type { Question, Role } from '@/domain/questions/question';
import type { DynamicAnswer, ResolvedQuestion } from '@/domain/questions/resolved-question';

import { findJurisdiction } from './jurisdictions';
import { resolveDistrict, selectLocalHolders, type Residence } from './location';
import { listNoOfficeAnswers } from './no-office-answers';
import { NATIONAL_JURISDICTION, NATIONAL_ROLES } from './office';
import { selectByOffice, type Officeholder } from './officeholder';
import { splitPersonName } from './person-name';

type RoleResolution = Pick<ResolvedQuestion, 'answerStatus' | 'dynamicAnswers'>;

function createDynamicAnswer(officeholder: Officeholder): DynamicAnswer {
  const { role, name, firstNames, surnames, acceptedForms = [] } = officeholder;
  if (role === 'capital' || role === 'presidentParty') {
    return { kind: 'term', text: name, acceptedForms: [name, ...acceptedForms] };
  }
  const defaultForms = splitPersonName(name);
  return {
    kind: 'person',
    text: name,
    firstNames: firstNames ?? defaultForms.firstNames,
    surnames: surnames ?? defaultForms.surnames,
  };
}

function createResolution(dynamicAnswers: DynamicAnswer[]): RoleResolution {
  return { answerStatus: dynamicAnswers.length > 0 ? 'known' : 'unknown', dynamicAnswers };
}

export function resolveRole(
  role: Role,
  residence: Residence | null,
  currentOfficeholders: Officeholder[],
): RoleResolution {
  if (NATIONAL_ROLES.includes(role)) {
    const holders = selectByOffice(currentOfficeholders, role, NATIONAL_JURISDICTION);
    return createResolution(holders.map(createDynamicAnswer));
  }
  const jurisdiction = residence && findJurisdiction(residence.state);
  if (!jurisdiction || (role === 'representative' && resolveDistrict(residence) === null)) {
    return { answerStatus: 'needsLocation', dynamicAnswers: [] };
  }
  return createResolution([
    ...selectLocalHolders(role, residence, currentOfficeholders).map(createDynamicAnswer),
    ...listNoOfficeAnswers(role, jurisdiction),
  ]);
}

export function resolveQuestion(
  question: Question,
  residence: Residence | null,
  currentOfficeholders: Officeholder[],
): ResolvedQuestion {
  if (question.dynamicKind === 'none') {
    return { ...question, answerStatus: 'known', dynamicAnswers: [] };
  }
  const resolution = resolveRole(question.dynamicKind, residence, currentOfficeholders);
  return { ...question, ...resolution, answers: resolution.dynamicAnswers.map(({ text }) => text) };
}
