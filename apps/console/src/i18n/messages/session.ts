import { defineMessages } from '../define-messages.ts';

export const sessionMessages = defineMessages({
  en: {
    signIn: 'Sign in',
    signInHint: 'Use your hospital account.',
    signOut: 'Sign out',
    signOutFailed: 'You are still signed in. Check your connection and try again.',
    signInAgain: 'Sign in again',
    ended: 'Your session has ended',
    endedHint:
      'Sign in again to continue where you were. What you typed is kept while this tab stays open.',
    signedIn: 'You are signed in',
    signedInHint: 'Close this tab and continue in the one that you were using.',
    failed: 'You were not signed in',
    failures: {
      refused:
        'The sign-in was cancelled, refused or took too long. If it happens again, tell your IT team.',
      noRole: 'Your hospital account has no role in this console. Ask your IT team for one.',
      providerUnavailable: "The hospital's sign-in service is not answering. Try again shortly.",
    },
    roles: {
      reception: 'Reception',
      homeCare: 'Home care',
      clinician: 'Clinician',
      administrator: 'Administrator',
    },
    menu: 'Menu',
    crashed: 'This page stopped working',
    crashedHint: 'Reload it. If it happens again, tell your IT team.',
    reload: 'Reload',
  },
  tr: {
    signIn: 'Giriş yap',
    signInHint: 'Hastane hesabınızı kullanın.',
    signOut: 'Çıkış yap',
    signOutFailed: 'Oturumunuz hâlâ açık. Bağlantınızı kontrol edip tekrar deneyin.',
    signInAgain: 'Yeniden giriş yap',
    ended: 'Oturumunuz sona erdi',
    endedHint:
      'Kaldığınız yerden devam etmek için yeniden giriş yapın. Bu sekme açık kaldıkça yazdıklarınız korunur.',
    signedIn: 'Giriş yaptınız',
    signedInHint: 'Bu sekmeyi kapatıp çalıştığınız sekmeden devam edin.',
    failed: 'Giriş yapılamadı',
    failures: {
      refused:
        'Giriş iptal edildi, reddedildi veya çok uzun sürdü. Tekrarlanırsa bilgi işleme haber verin.',
      noRole: 'Hastane hesabınızın bu konsolda bir rolü yok. Bilgi işlemden rol isteyin.',
      providerUnavailable: 'Hastanenin giriş hizmeti yanıt vermiyor. Birazdan tekrar deneyin.',
    },
    roles: {
      reception: 'Hasta kabul',
      homeCare: 'Evde bakım',
      clinician: 'Hekim',
      administrator: 'Yönetici',
    },
    menu: 'Menü',
    crashed: 'Bu sayfa çalışmayı durdurdu',
    crashedHint: 'Sayfayı yenileyin. Tekrarlanırsa bilgi işleme haber verin.',
    reload: 'Yenile',
  },
});
