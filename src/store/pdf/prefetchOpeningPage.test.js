import {selectPages} from 'store/records/selectors';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {prefetchOpeningPage} from './prefetchOpeningPage';
import {renderPage} from './renderThunks';
import {closePdf} from './thunks';

const screenPixels = {width: 2388, height: 1668};

test('the opening page needs no second rendering after its prefetch', async () => {
  const {store, services, importBytes} = await createPdfTestStore();
  const {id} = await importBytes(await createTextPdf(['Plan']));
  const [page] = selectPages(store.getState(), id);
  await store.dispatch(prefetchOpeningPage(id, screenPixels));
  const request = jest.spyOn(services.pdfWorker, 'request');

  await store.dispatch(renderPage(id, page.id, {screenPixels}));

  expect(request).not.toHaveBeenCalled();
});

test('prefetching a locked PDF sends no crash report', async () => {
  const {store, services, importBytes} = await createPdfTestStore();
  const bytes = await protectPdf(await createTextPdf(['Plan']), 'secret');
  const {id} = await importBytes(bytes, {password: 'secret'});
  await store.dispatch(closePdf(id));
  const notify = jest.spyOn(services.crashReporter, 'notify');

  await store.dispatch(prefetchOpeningPage(id, screenPixels));

  expect(notify).not.toHaveBeenCalled();
});
