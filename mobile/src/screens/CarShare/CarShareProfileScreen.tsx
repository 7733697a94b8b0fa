import { carShareWords, useAction, useDtoForm, useEndpoint, useText, words } from '@fleet/client';
import { CarShareProfileDto, carShareApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Button,
  ChoiceField,
  FormError,
  Page,
  PlaceField,
  SwitchField,
  TimeField,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';

/** Opened from the CarShare screen, which has already fetched the offices and the profile. */
export function CarShareProfileScreen({
  navigation,
}: ScreenProps<'CarShareProfile'>): ReactElement {
  const t = useText(messages);
  const shared = useText(carShareWords);
  const word = useText(words);
  const { offices = [], profile } = useEndpoint(carShareApi.mine).data ?? {};
  const save = useAction(carShareApi.save);
  const { control, formState, submit } = useDtoForm(CarShareProfileDto, {
    defaultValues: profile ?? {
      officeId: offices.length === 1 ? offices[0].id : '',
      arriveTime: '09:00',
      leaveTime: '17:00',
      canDrive: false,
    },
  });
  useDiscardGuard(formState.isDirty);
  const send = submit(async (body) => {
    await save.mutateAsync({ body });
    navigation.popTo('CarShare');
  });
  return (
    <Page
      title={t('details')}
      badge={shared('title')}
      accent="carShare"
      footer={<Button label={word('save')} busy={formState.isSubmitting} onPress={send} />}
    >
      <PlaceField
        control={control}
        name="home"
        label={t('home')}
        hint={t('homeHint')}
        icon="home-outline"
      />
      <ChoiceField
        control={control}
        name="officeId"
        label={t('office')}
        options={offices.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TimeField control={control} name="arriveTime" label={t('arriveTime')} />
      <TimeField control={control} name="leaveTime" label={t('leaveTime')} />
      <SwitchField control={control} name="canDrive" label={t('canDrive')} />
      <FormError control={control} />
    </Page>
  );
}
