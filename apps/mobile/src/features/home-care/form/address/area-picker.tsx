import type { HomeCareArea } from '@portal/contract/home-care-areas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../ui/choices';
import { HospitalCallButton } from '../../../../ui/contact-buttons';
import { FieldFrame } from '../../../../ui/forms/field-frame';
import { Notice } from '../../../../ui/notice';

interface AreaPickerProps {
  areas: HomeCareArea[];
  onPick: (area: HomeCareArea) => void;
}

export function AreaPicker({ areas, onPick }: AreaPickerProps): ReactNode {
  const { t } = useTranslation();
  const cities = [...new Set(areas.map((area) => area.city))];
  const [city, setCity] = useState(cities.length === 1 ? cities[0] : undefined);
  const districts = areas.filter((area) => area.city === city).map((area) => area.district);

  return (
    <>
      <FieldFrame label={t('homeCare.form.city')}>
        <ChipGroup
          options={cities.map((value) => ({ value, label: value }))}
          value={city}
          onChange={setCity}
        />
      </FieldFrame>
      {city ? (
        <FieldFrame label={t('homeCare.form.district')}>
          <ChipGroup
            options={districts.map((value) => ({ value, label: value }))}
            value={undefined}
            onChange={(district) => onPick({ city, district })}
          />
        </FieldFrame>
      ) : null}
      <Notice tone="neutral" message={t('homeCare.form.otherAreas')}>
        <HospitalCallButton variant="text" />
      </Notice>
    </>
  );
}
