import type { HealthAccess, HealthPayload, HealthStore } from '~/types/export';

export interface FakeHealthStore extends HealthStore {
  savedPayloads: HealthPayload[];
  setAccess: (access: HealthAccess) => void;
  setFailing: (isFailing: boolean) => void;
}

export function createFakeHealthStore(): FakeHealthStore {
  const savedPayloads: HealthPayload[] = [];
  let access: HealthAccess = 'granted';
  let isFailing = false;

  return {
    savedPayloads,
    setAccess(nextAccess) {
      access = nextAccess;
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
    requestAccess: () => Promise.resolve(access),
    save(payload) {
      if (isFailing) return Promise.reject(new Error('Simulated health store failure'));
      if (access === 'granted') savedPayloads.push(payload);
      return Promise.resolve(access);
    },
  };
}
