import type { Language } from './fields.ts';
import type { HomeCareType } from './home-care.ts';

/** The app's screens, the notifications and the timeline search must use the same names. */
export const HOME_CARE_TYPE_NAMES: Record<Language, Record<HomeCareType, string>> = {
  en: {
    labPackage: 'Lab package',
    customPackage: 'Custom test package',
    formUpload: "Doctor's request form",
    doctorVisit: 'Doctor visit',
    nurseVisit: 'Nurse visit',
    device: 'Medical device',
    imaging: 'Imaging',
  },
  tr: {
    labPackage: 'Tahlil paketi',
    customPackage: 'Size özel tahlil paketi',
    formUpload: 'Doktor istem formu',
    doctorVisit: 'Doktor ziyareti',
    nurseVisit: 'Hemşire ziyareti',
    device: 'Tıbbi cihaz',
    imaging: 'Görüntüleme',
  },
};
