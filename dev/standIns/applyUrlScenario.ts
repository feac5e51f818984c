import type { Services } from '@/services/services';
import { getProjectKey } from '@/services/storage/storageKeys';
import { SAMPLE_PROJECTS } from '../sampleProjects';

const rejectCall = () =>
  Promise.reject(new Error('Failure requested by the `fault` URL parameter.'));

function CrashingViewer(): never {
  throw new Error('Render error requested by the `fault` URL parameter.');
}

/** `?samples` stores the sample projects. `?fault=…` breaks one service, to show its error state. */
export function applyUrlScenario(services: Services): Services {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('samples')) {
    for (const project of SAMPLE_PROJECTS) {
      const key = getProjectKey(project.id);
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(project));
    }
    // Without this, a reload would restore the samples that the user has deleted.
    parameters.delete('samples');
    history.replaceState(null, '', `?${parameters}`);
  }

  switch (parameters.get('fault')) {
    case 'storage':
      return { ...services, keyValueStore: { ...services.keyValueStore, set: rejectCall } };
    case 'pdf':
      return { ...services, pdf: { ...services.pdf, createFile: rejectCall } };
    case 'slow-pdf':
      return { ...services, pdf: { ...services.pdf, createFile: () => new Promise(() => {}) } };
    case 'render':
      return { ...services, DocumentViewer: CrashingViewer };
    default:
      return services;
  }
}
