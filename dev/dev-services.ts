import { createElement } from 'react';

import type { Billing } from '@/services/billing/billing';
import type { DistrictLookup } from '@/services/district-lookup/district-lookup';
import type { Recognizer } from '@/services/recognizer/recognizer';
import type { Services } from '@/services/services';
import type { FakeRecognizer } from '@test/fake-recognizer';

import { devSettingsStore } from './dev-settings';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakeDistrictLookup } from './fakes/fake-district-lookup';
import { createPlatformServices } from './platform-services';

const { getState: getSettings } = devSettingsStore;

/** Sends each call to the service that `selectService` returns then, so a scenario applies at once. */
function createSwitch<Service extends object>(selectService: () => Service): Service {
  return new Proxy({} as Service, {
    get: (_target, name) => selectService()[name as keyof Service],
  });
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('failure simulated by the dev panel'));
}

/** The platform's services, each replaced by a stand-in while the dev panel asks for one. */
export async function createDevServices(fakeRecognizer: FakeRecognizer): Promise<Services> {
  const fakeBilling = createFakeBilling();
  const fakeLookup = createFakeDistrictLookup();
  const real = await createPlatformServices();

  function selectRecognizer(): Recognizer {
    const { speech } = getSettings();
    return speech === 'real'
      ? real.recognizer
      : Object.assign(fakeRecognizer, { availability: speech, grantsPermission: false });
  }

  function selectBilling(): Billing {
    const { billing } = getSettings();
    return billing === 'real' ? real.billing : Object.assign(fakeBilling, { scenario: billing });
  }

  function selectLookup(): DistrictLookup {
    const { lookup } = getSettings();
    return lookup === 'real'
      ? real.districtLookup
      : Object.assign(fakeLookup, { scenario: lookup });
  }

  const storages = {
    real: real.storage,
    full: { ...real.storage, multiSet: rejectCall },
    unreadable: { ...real.storage, getItem: rejectCall },
  };

  return {
    ...real,
    clock: { getNow: () => real.clock.getNow() + getSettings().clockOffsetMs },
    recognizer: createSwitch(selectRecognizer),
    billing: createSwitch(selectBilling),
    districtLookup: createSwitch(selectLookup),
    storage: createSwitch(() => storages[getSettings().storage]),
    contentSource: {
      fetchJson: (path) =>
        getSettings().network === 'offline' ? rejectCall() : real.contentSource.fetchJson(path),
    },
    mediaCache: {
      ...real.mediaCache,
      getClipUri(mediaUrl) {
        const isUnreachable =
          getSettings().network === 'offline' && !real.mediaCache.hasClip(mediaUrl);
        return isUnreachable ? rejectCall() : real.mediaCache.getClipUri(mediaUrl);
      },
    },
    VideoClip(props) {
      const { video } = getSettings();
      if (video === 'crash') {
        throw new Error('render error simulated by the dev panel');
      }
      return video === 'stall' ? null : createElement(real.VideoClip, props);
    },
  };
}
