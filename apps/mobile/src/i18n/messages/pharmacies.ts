import { defineMessages } from '../define-messages';

export const pharmaciesMessages = defineMessages({
  en: {
    title: 'On-duty pharmacies',
    findNearest: 'Find the nearest pharmacy',
    locationReason: 'Your location is used only to sort pharmacies by distance. It is not stored.',
    useLocation: 'Use my location',
    denied: 'Location access is off',
    deniedHint: 'Choose a city below, or allow location access to see the nearest pharmacies.',
    unavailable: 'Your location could not be found',
    unavailableHint: 'Check that location is turned on for this phone, or choose a city below.',
    nearYou: 'Nearest to you',
    chooseArea: 'Choose a city and district',
    chooseCity: 'Choose a city',
    chooseDistrict: 'Choose a district in {{city}}',
    allDistricts: 'All districts',
    updatedAt: 'List updated {{time}}',
    dutyHours: 'On duty {{start}} to {{end}}',
    startsLater: 'Duty starts at {{time}}',
    limitedHours: 'Hours may be limited, call first',
    empty: 'No on-duty pharmacies are listed',
    emptyHint:
      "Today's list may not have arrived yet. Closed pharmacies usually show the nearest one on duty in their window.",
  },
  tr: {
    title: 'Nöbetçi eczaneler',
    findNearest: 'En yakın eczaneyi bulun',
    locationReason:
      'Konumunuz yalnızca eczaneleri uzaklığa göre sıralamak için kullanılır ve saklanmaz.',
    useLocation: 'Konumumu kullan',
    denied: 'Konum izni kapalı',
    deniedHint: 'Aşağıdan il seçin veya en yakın eczaneleri görmek için konum izni verin.',
    unavailable: 'Konumunuz bulunamadı',
    unavailableHint: 'Telefonunuzda konumun açık olduğunu kontrol edin veya aşağıdan il seçin.',
    nearYou: 'Size en yakın eczaneler',
    chooseArea: 'İl ve ilçe seç',
    chooseCity: 'İl seçin',
    chooseDistrict: '{{city}} için ilçe seçin',
    allDistricts: 'Tüm ilçeler',
    updatedAt: 'Son güncelleme: {{time}}',
    dutyHours: 'Nöbet: {{start}} – {{end}}',
    startsLater: 'Nöbet başlangıcı: {{time}}',
    limitedHours: 'Saatler kısıtlı olabilir, önce arayın',
    empty: 'Listede nöbetçi eczane yok',
    emptyHint:
      'Bugünün listesi henüz gelmemiş olabilir. Kapalı eczanelerin vitrininde genellikle en yakın nöbetçi eczane yazar.',
  },
});
