import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {importPdf} from 'store/documents/importPdf';
import {subscribeToSelector} from 'store/listeners';
import {isPasswordError} from 'store/pdf/source';
import {
  documentToOpenChanged,
  importChanged,
  importsQueued,
  importsRemoved,
  selectImportJob,
  selectImportJobs,
} from './slice';

export const getDocumentName = fileName =>
  fileName.trim().replace(/(.)\.pdf$/i, '$1');

/** Cancels the jobs that are running, drops the others, and deletes their cached files. */
export const dismissImports =
  jobIds =>
  async (dispatch, getState, {fileSystem}) => {
    const jobs = selectImportJobs(getState()).filter(job =>
      jobIds.includes(job.id),
    );
    dispatch(importsRemoved(jobIds));
    await Promise.all(
      jobs
        .filter(job => job.file.path)
        .map(job => fileSystem.remove(job.file.path)),
    );
  };

/** Removing the job from the store, as cancelling and signing out do, aborts its import. */
const importJobFile = (job, password) => async dispatch => {
  const controller = new AbortController();
  const unsubscribe = dispatch(
    subscribeToSelector(
      state => Boolean(selectImportJob(state, job.id)),
      () => controller.abort(),
    ),
  );
  try {
    return await dispatch(
      importPdf({
        file: {...job.file, name: getDocumentName(job.file.name)},
        directoryId: job.directoryId,
        password,
        signal: controller.signal,
        onProgress: progress => dispatch(importChanged({id: job.id, progress})),
      }),
    );
  } finally {
    unsubscribe();
  }
};

const runJob =
  (jobId, password) =>
  async (dispatch, getState, {crashReporter}) => {
    const job = selectImportJob(getState(), jobId);
    if (job?.status !== 'waiting') {
      return;
    }
    dispatch(importChanged({id: jobId, status: 'importing'}));
    try {
      const document = await dispatch(importJobFile(job, password));
      dispatch(importsRemoved([jobId]));
      if (job.isIncoming) {
        dispatch(documentToOpenChanged(document.id));
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        crashReporter.notify(error);
      }
      const status = isPasswordError(error) ? 'needsPassword' : 'failed';
      dispatch(importChanged({id: jobId, status, error}));
    }
  };

// One file at a time bounds the PDF worker's memory.
const enqueueJob =
  (jobId, password) =>
  (dispatch, getState, {importQueue}) =>
    importQueue.runTask(() => dispatch(runJob(jobId, password)));

/** Resolves when every file has been tried. A failure stays on its job and does not stop the others. */
export const importFiles =
  (files, {directoryId, isIncoming = false}) =>
  async dispatch => {
    const jobs = files.map(({error = null, ...file}) => ({
      id: createId(),
      file,
      directoryId,
      isIncoming,
      status: error ? 'failed' : 'waiting',
      progress: 0,
      error,
    }));
    dispatch(importsQueued(jobs));
    await Promise.all(jobs.map(job => dispatch(enqueueJob(job.id))));
  };

export const pickAndImportFiles =
  directoryId =>
  async (dispatch, getState, {documentPicker}) => {
    const files = await documentPicker.pickFiles({
      kinds: ['pdf'],
      allowMultiple: true,
    });
    await dispatch(importFiles(files, {directoryId}));
  };

export const retryImport = (jobId, password) => dispatch => {
  dispatch(
    importChanged({id: jobId, status: 'waiting', progress: 0, error: null}),
  );
  return dispatch(enqueueJob(jobId, password));
};
