import { useFormat, useText } from '@fleet/client';
import { type DriverTrip, type PassCheck, type Passenger, checkPass } from '@fleet/contracts';
import { type ReactElement, useRef, useState } from 'react';
import { Button, Callout, Dialog, Input } from '../../components';
import { bookingMessages } from './booking-messages';
import { PassCamera } from './parts/PassCamera';
import { paysCash } from './parts/useJourneyText';

interface ScanPassProps {
  trip: Pick<DriverTrip, 'passengers'>;
  /** Both queue their work, so that boarding needs no connection. */
  onBoard: (memberRef: string) => void;
  onCash: (memberRef: string) => void;
}

const verdictColors = {
  valid: 'success',
  alreadyUsed: 'warning',
  otherTrip: 'danger',
  unreadable: 'danger',
} as const;

function ScanPassDialog({
  trip,
  onBoard,
  onCash,
  onClose,
}: ScanPassProps & { onClose: () => void }): ReactElement {
  const t = useText(bookingMessages);
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [result, setResult] = useState<PassCheck<Passenger>>();
  const lastScanned = useRef('');
  const checkedRef = result && 'passenger' in result && result.passenger.memberRef;
  const passenger = trip.passengers.find(({ memberRef }) => memberRef === checkedRef);

  function check(text: string): void {
    const checked = checkPass(text, trip.passengers);
    if (checked.verdict === 'valid') onBoard(checked.passenger.memberRef);
    if ('passenger' in checked) setTyped('');
    setResult(checked);
  }

  // The camera reports a code on every frame for as long as it sees it.
  function scan(text: string): void {
    if (text !== lastScanned.current) check(text);
    lastScanned.current = text;
  }

  return (
    <Dialog title={t('scan')} onClose={onClose}>
      <PassCamera onScan={scan} />
      {result && (
        <Callout
          color={verdictColors[result.verdict]}
          icon={result.verdict === 'valid' ? 'checkmark-circle' : 'alert-circle'}
          text={t(result.verdict, { name: passenger?.name ?? '' })}
        />
      )}
      {passenger && paysCash(passenger) && (
        <Button
          kind="finish"
          icon="cash"
          label={
            passenger.cashTaken
              ? t('cashTaken')
              : t('takeCash', { fare: format.money(passenger.farePiastres) })
          }
          disabled={passenger.cashTaken}
          onPress={() => onCash(passenger.memberRef)}
        />
      )}
      <Input
        code
        label={t('typeCode')}
        maxLength={8}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => check(typed)}
      />
      <Button kind="driver" label={t('check')} disabled={!typed} onPress={() => check(typed)} />
    </Dialog>
  );
}

export function ScanPassButton(props: ScanPassProps): ReactElement {
  const t = useText(bookingMessages);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="qr-code"
        label={t('scan')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ScanPassDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
