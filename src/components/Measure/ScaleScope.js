import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner';
import PageChooser from 'common/PageChooser';
import {resolveChosenPages} from 'common/PageChooser/pageChoice';
import {measureText} from 'localization/measure';
import {isSamePaperSize} from 'markup/measurement/paperSize';
import {selectCalibration} from 'store/measure/selectors';

/** Returns the pages that a form's `pageScope` and `pageRange` name; none while the range is invalid. */
export function listChosenPages(values, pages, page) {
  const {pageIds = []} = resolveChosenPages(values, pages, page.id);
  return pageIds === null
    ? pages
    : pages.filter(({id}) => pageIds.includes(id));
}

/** Chooses the pages that get the scale named `scaleLabel`, and warns where it may be wrong. */
export default function ScaleScope({
  documentId,
  control,
  pages,
  page,
  scaleLabel,
}) {
  const values = useWatch({control});
  const otherPages = listChosenPages(values, pages, page).filter(
    ({id}) => id !== page.id,
  );
  const replacedCount = useSelector(
    state =>
      otherPages
        .map(({id}) => selectCalibration(state, documentId, id))
        .filter(calibration => calibration && calibration.label !== scaleLabel)
        .length,
  );
  const otherSizeCount = otherPages.filter(
    other => !isSamePaperSize(other, page),
  ).length;
  const warnings = [
    replacedCount > 0 && measureText.replacedScales(replacedCount),
    otherSizeCount > 0 && measureText.otherSizes(otherSizeCount),
  ].filter(Boolean);

  return (
    <>
      <PageChooser control={control} pageCount={pages.length} />
      {warnings.length > 0 && (
        <Banner tone="warning" text={warnings.join(' ')} />
      )}
    </>
  );
}
