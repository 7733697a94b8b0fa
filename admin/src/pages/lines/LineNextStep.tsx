import { useAction, useDtoForm, useEndpoint, useFormat, useMe, useText } from '@fleet/client';
import {
  AssignCrewDto,
  linesApi,
  OfferLineDto,
  partnersApi,
  vehiclesApi,
  type LineListing,
} from '@fleet/contracts';
import { Alert, Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Facts, FormDialog, joinDetails, MoneyField, SelectField, useAllPages } from '../../kit';
import { CrewFields } from './CrewFields';
import { messages } from './messages';

interface DialogProps {
  line: LineListing;
  onClose: () => void;
}

function OfferDialog({ line, onClose }: DialogProps): ReactNode {
  const t = useText(messages);
  const partners = useEndpoint(partnersApi.choices).data;
  const offer = useAction(linesApi.offer);
  const form = useDtoForm<OfferLineDto>(OfferLineDto, {
    defaultValues: {
      partnerId: line.partnerId ?? '',
      ratePiastres: line.ratePiastres ?? undefined,
    },
  });
  return (
    <FormDialog
      title={t('offer')}
      hint={t('offerHint')}
      saveLabel={t('sendOffer')}
      form={form}
      onSave={(body) => offer.mutateAsync({ params: { id: line.id }, body })}
      onClose={onClose}
    >
      <SelectField
        name="partnerId"
        label={t('partner')}
        description={partners?.length === 0 && t('noPartners')}
        data={partners?.map(({ id, name, vehicles }) => ({
          value: id,
          label: joinDetails([name, t('fleet', { count: vehicles })]),
        }))}
      />
      <MoneyField name="ratePiastres" label={t('rate')} />
    </FormDialog>
  );
}

const hasCrew = (line: LineListing): boolean => Boolean(line.vehicleId && line.driverId);

const assignLabel = (line: LineListing): 'changeCrew' | 'acceptOffer' | 'assign' =>
  hasCrew(line) ? 'changeCrew' : line.companyName ? 'acceptOffer' : 'assign';

function AssignDialog({ line, onClose }: DialogProps): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const assign = useAction(linesApi.assign);
  const form = useDtoForm(AssignCrewDto, {
    defaultValues: { vehicleId: line.vehicleId ?? '', driverId: line.driverId ?? '' },
  });
  const vehicleId = form.watch('vehicleId');
  const { seats } = useAllPages(vehiclesApi.list).data?.find(({ id }) => id === vehicleId) ?? line;
  return (
    <FormDialog
      title={t(assignLabel(line))}
      hint={t('assignHint')}
      form={form}
      onSave={(body) => assign.mutateAsync({ params: { id: line.id }, body })}
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: t('line'), value: <bdi>{line.name}</bdi> },
          { label: t('company'), value: line.companyName && <bdi>{line.companyName}</bdi> },
          { label: t('leaves'), value: line.departTime },
          { label: t('seats'), value: line.seats },
          {
            label: t('rate'),
            value: line.ratePiastres !== null && format.money(line.ratePiastres),
          },
        ].filter(({ value }) => value)}
      />
      <CrewFields />
      {seats < line.seats && (
        <Alert color="yellow">{t('smallerVehicle', { from: line.seats, to: seats })}</Alert>
      )}
    </FormDialog>
  );
}

/** The button that moves a line on: the company offers it, then the partner gives it a crew. */
export function LineNextStep({
  line,
  size,
}: {
  line: LineListing;
  size?: ButtonProps['size'];
}): ReactNode {
  const t = useText(messages);
  const { roles } = useMe();
  const [offering, offerDialog] = useDisclosure();
  const [assigning, assignDialog] = useDisclosure();
  if (line.status === 'archived') return null;
  const mayOffer =
    line.isOwner && line.companyName && roles.includes('companyAdmin') && line.status !== 'active';
  const isOffered = line.partnerId && line.offerState !== 'declined';
  return (
    <>
      {mayOffer && (
        <Button size={size} variant={isOffered ? 'default' : 'filled'} onClick={offerDialog.open}>
          {t(isOffered ? 'offerAgain' : 'offer')}
        </Button>
      )}
      {line.isPartner && (
        <Button
          size={size}
          variant={hasCrew(line) ? 'default' : 'filled'}
          onClick={assignDialog.open}
        >
          {t(assignLabel(line))}
        </Button>
      )}
      {offering && <OfferDialog line={line} onClose={offerDialog.close} />}
      {assigning && <AssignDialog line={line} onClose={assignDialog.close} />}
    </>
  );
}
