import { useAction, useDtoForm, useEndpoint, useMe, useText } from '@fleet/client';
import {
  AssignCrewDto,
  linesApi,
  OfferLineDto,
  partnersApi,
  type LineListing,
} from '@fleet/contracts';
import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { FormDialog, MoneyField, SelectField } from '../../kit';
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
          label: `${name} · ${t('fleet', { count: vehicles })}`,
        }))}
      />
      <MoneyField name="ratePiastres" label={t('rate')} />
    </FormDialog>
  );
}

function AssignDialog({ line, onClose }: DialogProps): ReactNode {
  const t = useText(messages);
  const assign = useAction(linesApi.assign);
  const form = useDtoForm(AssignCrewDto, {
    defaultValues: { vehicleId: line.vehicleId ?? '', driverId: line.driverId ?? '' },
  });
  return (
    <FormDialog
      title={line.name}
      hint={t('assignHint')}
      form={form}
      onSave={(body) => assign.mutateAsync({ params: { id: line.id }, body })}
      onClose={onClose}
    >
      <CrewFields />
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
  const isAssigned = line.vehicleId && line.driverId;
  const assignLabel = isAssigned ? 'changeCrew' : line.companyName ? 'acceptOffer' : 'assign';
  return (
    <>
      {mayOffer && (
        <Button size={size} variant={isOffered ? 'default' : 'filled'} onClick={offerDialog.open}>
          {t(isOffered ? 'offerAgain' : 'offer')}
        </Button>
      )}
      {line.isPartner && (
        <Button size={size} variant={isAssigned ? 'default' : 'filled'} onClick={assignDialog.open}>
          {t(assignLabel)}
        </Button>
      )}
      {offering && <OfferDialog line={line} onClose={offerDialog.close} />}
      {assigning && <AssignDialog line={line} onClose={assignDialog.close} />}
    </>
  );
}
