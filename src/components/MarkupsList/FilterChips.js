import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import Chip from 'common/Chip';
import Menu from 'common/Menu';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {FACETS, listFacetOptions} from 'store/markupsList/filters';
import {selectRows} from 'store/markupsList/rows';
import {selectListPreferences} from 'store/markupsList/selectors';
import {
  toggleFacetValue,
  updateListPreferences,
} from 'store/markupsList/thunks';

const NO_VALUES = [];

function FacetMenu({documentId, facet, values = NO_VALUES}) {
  const dispatchEdit = useEditDispatch();
  const rows = useSelector(state => selectRows(state, documentId));
  const options = useMemo(
    () => listFacetOptions(rows, facet, values),
    [rows, facet, values],
  );
  const items = options.map(({value, label, count}) => ({
    key: value,
    label,
    count,
    isChecked: values.includes(value),
    onPress: () => dispatchEdit(toggleFacetValue(documentId, facet.id, value)),
  }));
  const label = listText.filterBy(facet.label);

  return (
    <Menu
      title={label}
      items={items}
      renderTrigger={openMenu => (
        <Chip
          hasMenu
          label={facet.label}
          aria-label={label}
          count={values.length}
          isSelected={values.length > 0}
          onPress={openMenu}
        />
      )}
    />
  );
}

export default function FilterChips({documentId}) {
  const dispatchEdit = useEditDispatch();
  const {facetValues, isCurrentPageOnly} = useSelector(state =>
    selectListPreferences(state, documentId),
  );

  return (
    <>
      <Chip
        role="checkbox"
        label={listText.thisSheet}
        isSelected={isCurrentPageOnly}
        onPress={() =>
          dispatchEdit(
            updateListPreferences(documentId, {
              isCurrentPageOnly: !isCurrentPageOnly,
            }),
          )
        }
      />
      {FACETS.map(facet => (
        <FacetMenu
          key={facet.id}
          documentId={documentId}
          facet={facet}
          values={facetValues[facet.id]}
        />
      ))}
    </>
  );
}
