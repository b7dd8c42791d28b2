import {createPageChoiceSchema} from 'common/PageChooser/pageChoice';
import {useActionForm} from 'hooks/useActionForm';
import {measureText} from 'localization/measure';
import MeasureFormDialog from './MeasureFormDialog';
import ScaleScope, {listChosenPages} from './ScaleScope';
import {useApplyScale} from './useApplyScale';

/** Gives other pages the scale and units of `page`. */
export default function ApplyScaleDialog({
  documentId,
  pages,
  page,
  calibration,
  onClose,
}) {
  const applyScale = useApplyScale(documentId, page);
  const form = useActionForm({
    schema: createPageChoiceSchema(pages),
    defaultValues: {pageScope: 'all', pageRange: ''},
    async onSubmit(values) {
      await applyScale(calibration, listChosenPages(values, pages, page));
      onClose();
    },
  });

  return (
    <MeasureFormDialog
      form={form}
      title={measureText.applyTitle(calibration.label)}
      submitLabel={measureText.apply}
      onClose={onClose}>
      <ScaleScope
        documentId={documentId}
        control={form.control}
        pages={pages}
        page={page}
        scaleLabel={calibration.label}
      />
    </MeasureFormDialog>
  );
}
