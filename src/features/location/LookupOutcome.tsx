import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { getJurisdictionName } from '@/domain/officeholders/jurisdictions';

import { DistrictChoice } from './DistrictChoice';
import { LocalAnswers } from './LocalAnswers';
import type { LookupController } from './use-district-lookup';

function explainNotFound(zipStates: string[]): string {
  if (zipStates.length === 0) {
    return 'We don’t know this ZIP code. Check it, and use the one for your home.';
  }
  return `This ZIP code is in ${zipStates.map(getJurisdictionName).join(' and ')}. Check the ZIP code and the state.`;
}

export function LookupOutcome({
  lookup: { phase, chooseResidence },
}: {
  lookup: LookupController;
}): ReactNode {
  switch (phase.name) {
    case 'found':
    case 'saved':
      return <LocalAnswers residence={phase.residence} />;
    case 'choosing':
      return (
        <DistrictChoice
          candidates={phase.candidates}
          onChoose={(district) => chooseResidence({ state: phase.state, district })}
        />
      );
    case 'notFound':
      return (
        <Notice kind="error" message="Address not found">
          <AppText>{explainNotFound(phase.zipStates)}</AppText>
        </Notice>
      );
    case 'failed':
      return <Notice kind="warning" message="We could not finish the lookup. Please try again." />;
    default:
      return null;
  }
}
