import { useAction, useDtoForm, useEndpoint, useMe, useText } from '@fleet/client';
import {
  companyApi,
  IsClockTime,
  IsList,
  IsOneOf,
  IsText,
  IsWhole,
  lineKinds,
  linesApi,
  officeWeek,
  Optional,
  partnerApi,
  RouteStopsDto,
  sitesApi,
  type CityName,
  type DepartureDto,
  type LineKind,
} from '@fleet/contracts';
import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import {
  DaysField,
  kitMessages,
  Loaded,
  NumberField,
  Page,
  PageForm,
  Section,
  SelectField,
  TextField,
  TimeField,
  type Loadable,
} from '../../kit';
import { drawMessages } from './draw-messages';
import { messages } from './messages';
import { StopsEditor } from './StopsEditor';

/** A new line starts with one departure each way. More are added on its page. */
class NewLineForm extends RouteStopsDto {
  @IsText({ max: 80 }) name!: string;
  @IsOneOf(lineKinds) kind!: LineKind;
  @IsWhole({ min: 1, max: 90 }) seats!: number;
  @IsList({ min: 1, max: 7 }) @IsWhole({ min: 0, max: 6, each: true }) days!: number[];
  @IsClockTime() inTime!: string;
  @Optional() @IsClockTime() homeTime?: string | null;
}

export function NewLinePage(): ReactNode {
  const t = useText(drawMessages);
  const line = useText(messages);
  const kit = useText(kitMessages);
  const navigate = useNavigate();
  const isCompany = Boolean(useMe().managedCompanyId);
  const company = useEndpoint(companyApi.get, isCompany ? {} : null);
  const partner = useEndpoint(partnerApi.get, isCompany ? null : {});
  const owner: Loadable<{ city: CityName }> = isCompany ? company : partner;
  const sites = useEndpoint(sitesApi.list, isCompany ? {} : null).data;
  const create = useAction(linesApi.create);
  const form = useDtoForm<NewLineForm>(NewLineForm, {
    defaultValues: {
      name: '',
      kind: isCompany ? 'employee' : 'private',
      seats: 14,
      days: officeWeek,
      inTime: '07:00',
      homeTime: '17:00',
      stops: [],
    },
  });

  async function save({ days, inTime, homeTime, ...details }: NewLineForm): Promise<void> {
    const departures: DepartureDto[] = [{ direction: 'toSite', days, departTime: inTime }];
    if (homeTime)
      departures.push({
        direction: 'toHome',
        days,
        departTime: homeTime,
        nextDay: homeTime <= inTime,
      });
    const { id } = await create.mutateAsync({ body: { ...details, departures } });
    await navigate(`/lines/${id}`);
  }

  return (
    <Page
      title={t('drawLine')}
      subtitle={t('drawHint')}
      back={{ to: '/lines', label: line('lines') }}
    >
      <Loaded query={owner}>
        {({ city }) => (
          <PageForm form={form} onSave={save} saveLabel={t('create')}>
            <StopsEditor city={city} sites={sites}>
              <Section>
                <Stack gap="sm">
                  <TextField name="name" label={kit('name')} />
                  <Group grow align="flex-start">
                    <SelectField
                      name="kind"
                      label={t('kind')}
                      data={lineKinds.map((value) => ({ value, label: line(value) }))}
                    />
                    <NumberField name="seats" label={t('seats')} />
                  </Group>
                  <Group grow align="flex-start">
                    <TimeField name="inTime" label={t('leavesIn')} />
                    <TimeField name="homeTime" label={t('leavesHome')} />
                  </Group>
                  <DaysField name="days" label={t('days')} />
                </Stack>
              </Section>
            </StopsEditor>
          </PageForm>
        )}
      </Loaded>
    </Page>
  );
}
