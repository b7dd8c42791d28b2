import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Checkbox from 'common/Checkbox';
import ConfirmDialog from 'common/ConfirmDialog';
import {connectionErrors, connectionsText} from 'localization/connections';
import {applyDecision} from 'store/storageSync/decisions';
import {colors, radii, spacing} from 'theme';

/** Asks for one of `decisions`. The first discards nothing, and starts out chosen. */
export default function DecisionDialog({document, decisions, ...dialogProps}) {
  const dispatch = useDispatch();
  const [chosenDecision, setChosenDecision] = useState(decisions[0]);

  return (
    <ConfirmDialog
      {...dialogProps}
      subtitle={document.name}
      width={520}
      confirmLabel={connectionsText.decisions[chosenDecision].label}
      cancelLabel={connectionsText.decideLater}
      errorMessages={connectionErrors}
      onConfirm={() => dispatch(applyDecision(document, chosenDecision))}>
      <View
        role="radiogroup"
        aria-label={dialogProps.title}
        style={styles.options}>
        {decisions.map(decision => (
          <Checkbox
            key={decision}
            role="radio"
            label={connectionsText.decisions[decision].label}
            description={connectionsText.decisions[decision].describe(
              document.remote,
            )}
            value={decision === chosenDecision}
            onChange={() => setChosenDecision(decision)}
            style={[
              styles.option,
              decision === chosenDecision && styles.chosenOption,
            ]}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
  option: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  chosenOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
});
