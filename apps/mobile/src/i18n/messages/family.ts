import { defineMessages } from '../define-messages';

export const familyMessages = defineMessages({
  en: {
    relations: {
      self: 'Self',
      spouse: 'Spouse',
      child: 'Child',
      parent: 'Parent',
      sibling: 'Sibling',
      other: 'Other relative',
    },
  },
  tr: {
    relations: {
      self: 'Kendim',
      spouse: 'Eş',
      child: 'Çocuk',
      parent: 'Anne veya baba',
      sibling: 'Kardeş',
      other: 'Diğer yakın',
    },
  },
});
