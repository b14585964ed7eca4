import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  MAX_DOC_NUMBER_LENGTH,
  MAX_PICK_QUANTITY,
  OPERATIONS,
} from '../../core/index.js';
import Text from '../components/display/Text';
import Loading from '../components/feedback/Loading';
import Field from '../components/forms/Field';
import SwitchRow from '../components/forms/SwitchRow';
import Body from '../components/layout/Body';
import Card from '../components/layout/Card';
import Footer from '../components/layout/Footer';
import { useDraft, useSettings } from '../store';
import { FileText } from '../theme/icons';
import { showError } from '../utils/toast';
import Page from './page/Page';
import CountChoice from './preparation/CountChoice';
import Counterpart from './preparation/Counterpart';
import Delivery from './preparation/Delivery';
import OrderNumber from './preparation/OrderNumber';
import PickList from './preparation/PickList';
import Reason from './preparation/Reason';
import ScanCatcher from './reader/ScanCatcher';

const CONTROLS = {
  count: CountChoice,
  counterpart: Counterpart,
  delivery: Delivery,
  orderNumber: OrderNumber,
  reason: Reason,
  pickList: PickList,
};

const update = fields => useDraft.getState().update(fields).catch(showError);
const setShowOptional = showOptional =>
  useSettings.getState().choose({ showOptional }).catch(showError);

export default function Preparation({ navigation }) {
  const { t } = useTranslation();
  const event = useDraft(draft => draft.event);
  const problems = useDraft(draft => draft.problems);
  const showOptional = useSettings(settings => settings.showOptional);
  const [checked, setChecked] = useState(false);
  // The scanner for picking lines is the form's last control.
  const [scanning, setScanning] = useState(false);

  if (!event) {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }

  const { fields } = OPERATIONS[event.op];
  const named = need =>
    Object.keys(fields).filter(name => fields[name] === need);
  const optional = named('optional');
  const isComplete = Object.keys(problems).length === 0;

  // A whole GLN is judged at once; the rest wait until the operator moves on.
  const errorOf = name =>
    problems[name] && (checked || problems[name] === 'check_digit')
      ? t(`problem.${problems[name]}`, { most: MAX_PICK_QUANTITY })
      : undefined;

  function control(name) {
    const Control = CONTROLS[name];
    return (
      <Control
        key={name}
        event={event}
        error={errorOf(name)}
        onChange={update}
        onScanning={setScanning}
      />
    );
  }

  function start() {
    Keyboard.dismiss();
    setChecked(true);
    if (isComplete) {
      navigation.navigate('Scan');
    } else if (optional.some(name => problems[name])) {
      setShowOptional(true);
    }
  }

  return (
    <Page title={t(`op.${event.op}`)}>
      <Body revealEnd={scanning}>
        <Text variant="small" color="textMuted">
          {t(`opHelp.${event.op}`)}
        </Text>
        <Card>
          <Field
            label={t('event.docNumber')}
            icon={FileText}
            autoCapitalize="characters"
            maxLength={MAX_DOC_NUMBER_LENGTH}
            value={event.docNumber}
            error={errorOf('docNumber')}
            onChangeText={docNumber => update({ docNumber })}
          />
          {named('required').map(control)}
        </Card>
        {optional.length > 0 && (
          <Card>
            <SwitchRow
              label={t('preparation.showOptional')}
              value={showOptional}
              onChange={setShowOptional}
            />
            {showOptional && optional.map(control)}
          </Card>
        )}
      </Body>
      <Footer
        left={{ label: t('common.back'), onPress: navigation.goBack }}
        right={{ label: t('preparation.start'), onPress: start }}
      >
        {checked && !isComplete && (
          <Text variant="label" color="dangerText">
            {t('preparation.incomplete')}
          </Text>
        )}
      </Footer>
      {!scanning && <ScanCatcher refusal={t('preparation.notScanning')} />}
    </Page>
  );
}
