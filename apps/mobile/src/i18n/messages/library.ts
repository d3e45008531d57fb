import { defineMessages } from '../define-messages';

export const libraryMessages = defineMessages({
  en: {
    title: 'Health library',
    search: 'Search articles',
    allTopics: 'All',
    noResults: 'No matching articles',
    noResultsHint: 'Try other words or another topic.',
    showAll: 'Show all articles',
    empty: 'No articles yet',
    emptyHint: 'Articles appear here when the hospital publishes them.',
    emptyOfflineHint: 'Connect to the internet to browse the library.',
    viewedOnly: 'Without a connection, you can read the articles you have opened before.',
    disclaimer: "This is general information. It does not replace your doctor's advice.",
    relatedQuizzes: 'Related quizzes',
  },
  tr: {
    title: 'Sağlık kütüphanesi',
    search: 'Yazılarda ara',
    allTopics: 'Tümü',
    noResults: 'Eşleşen yazı yok',
    noResultsHint: 'Başka sözcükler veya başka bir konu deneyin.',
    showAll: 'Tüm yazıları göster',
    empty: 'Henüz yazı yok',
    emptyHint: 'Hastanenin yayımladığı yazılar burada görünür.',
    emptyOfflineHint: 'Kütüphaneye göz atmak için internete bağlanın.',
    viewedOnly: 'Bağlantı yokken daha önce açtığınız yazıları okuyabilirsiniz.',
    disclaimer: 'Bu yazı genel bilgi içindir. Doktorunuzun önerilerinin yerini tutmaz.',
    relatedQuizzes: 'İlgili testler',
  },
});
