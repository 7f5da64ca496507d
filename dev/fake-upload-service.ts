import type {
  ExportFile,
  UploadDestination,
  UploadResult,
  UploadService,
  UploadSummary,
} from '~/types/export';

export type UploadBehavior = 'done' | 'offline' | 'failed' | 'hang';

export interface FakeUploadService extends UploadService {
  uploads: { fitFile: ExportFile; summary: UploadSummary; destination: UploadDestination }[];
  setBehavior: (behavior: UploadBehavior) => void;
}

const RESULTS: Record<Exclude<UploadBehavior, 'hang'>, UploadResult> = {
  done: { state: 'done' },
  offline: { state: 'pending', message: 'The server couldn’t be reached.' },
  failed: {
    state: 'failed',
    message: 'The server refused the access key (401). Check it in Settings.',
  },
};

export function createFakeUploadService(): FakeUploadService {
  const uploads: FakeUploadService['uploads'] = [];
  let behavior: UploadBehavior = 'done';

  return {
    uploads,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    upload(fitFile, summary, destination) {
      uploads.push({ fitFile, summary, destination });
      return behavior === 'hang'
        ? new Promise(() => undefined)
        : Promise.resolve(RESULTS[behavior]);
    },
  };
}
