import type { SampleQuiz } from './sample-content.ts';

export const TURKISH_QUIZZES: SampleQuiz[] = [
  {
    articleCode: 'blood-pressure',
    title: 'Tansiyon ölçümü',
    questions: [
      {
        question: 'Ölçümden önce ne kadar dinlenmelisiniz?',
        options: ['Dinlenmek gerekmez', '5 dakika', '1 saat', '2 saat'],
        correctOption: 2,
        explanation: 'Beş dakikalık dinlenme tansiyonun dengelenmesini sağlar.',
      },
      {
        question: 'Ölçüm sırasında kolunuz nasıl durmalı?',
        options: [
          'Yanda sarkık',
          'Başın üzerinde',
          'Kalp hizasında destekli',
          'Göğüste kavuşturulmuş',
        ],
        correctOption: 3,
        explanation: 'Aşağıda kalan veya desteklenmeyen kolda sonuç yüksek çıkar.',
      },
      {
        question: 'Yüksek tansiyon genellikle nasıl hissedilir?',
        options: ['Belirti vermez', 'Her gün baş ağrıtır', 'Ateş yapar', 'Kaşıntı yapar'],
        correctOption: 1,
        explanation: 'Çoğu kişi hiçbir şey hissetmez; bu yüzden ölçmek önemlidir.',
      },
      {
        question: 'Evdeki ölçüm ortalamanız 145/90. Ne yapmalısınız?',
        options: [
          'İlacı iki katına çıkarmak',
          'Ölçmeyi bırakmak',
          'Bir yıl beklemek',
          'Doktora bildirmek',
        ],
        correctOption: 4,
        explanation: 'Evde 135/85 ve üzerindeki ortalamayı doktor değerlendirmelidir.',
      },
    ],
  },
  {
    articleCode: 'activity',
    title: 'Hareketli yaşam',
    questions: [
      {
        question: 'Yetişkinler haftada en az ne kadar orta şiddette hareket etmeli?',
        options: ['30 dakika', '60 dakika', '150 dakika', '600 dakika'],
        correctOption: 3,
        explanation: "Örneğin haftada beş gün 30'ar dakika.",
      },
      {
        question: 'Bir hareketin orta şiddette olduğunu nasıl anlarsınız?',
        options: [
          'Nefesiniz hiç değişmez',
          'Konuşabilir ama şarkı söyleyemezsiniz',
          'Tek kelime edemezsiniz',
          'Göğsünüz ağrır',
        ],
        correctOption: 2,
        explanation: 'Nefesiniz hızlanır ama sohbet edebilirsiniz.',
      },
      {
        question: 'Kas güçlendirici egzersiz ne sıklıkta yapılmalı?',
        options: ['Hiç', 'Yılda bir', 'Ayda bir', 'Haftada en az iki gün'],
        correctOption: 4,
        explanation: 'Büyük kas gruplarını haftada en az iki gün çalıştırın.',
      },
      {
        question: 'Yıllardır egzersiz yapmıyorsunuz. Nasıl başlamalısınız?',
        options: [
          'Hafif başlayıp zamanla artırarak',
          'Uzun bir koşuyla',
          'En ağır ağırlıklarla',
          'Başlamak için çok geç',
        ],
        correctOption: 1,
        explanation: 'Her hareket yararlıdır; yavaş artırmak sakatlanma riskini azaltır.',
      },
    ],
  },
  {
    articleCode: 'salt',
    title: 'Yiyeceklerdeki tuz',
    questions: [
      {
        question: 'Yetişkinler için günlük tuz sınırı nedir?',
        options: ['5 gram', '10 gram', '15 gram', '25 gram'],
        correctOption: 1,
        explanation: 'Yiyeceklerin içindeki tuz da bu sınıra dahildir.',
      },
      {
        question: 'Hangisi genellikle en çok tuz içerir?',
        options: ['Elma', 'Sade yoğurt', 'Kuru mercimek', 'Turşu'],
        correctOption: 4,
        explanation: 'Turşu salamurada beklediği için küçük bir porsiyonu bile çok tuzludur.',
      },
      {
        question: 'Deniz tuzunda sofra tuzuna göre ne kadar sodyum vardır?',
        options: ['Hiç yoktur', 'Hemen hemen aynı', 'Yarısı kadar', 'Onda biri kadar'],
        correctOption: 2,
        explanation: 'İkisi de neredeyse tamamen sodyum klorürdür.',
      },
      {
        question: 'Hangisi tuz eklemeden lezzet katar?',
        options: ['Soya sosu', 'Bulyon', 'Limon ve taze otlar', 'Zeytin'],
        correctOption: 3,
        explanation: 'Soya sosu, bulyon ve zeytin çok tuz içerir.',
      },
    ],
  },
  {
    articleCode: 'sleep',
    title: 'İyi uyku',
    questions: [
      {
        question: 'Çoğu yetişkinin kaç saat uykuya ihtiyacı vardır?',
        options: ['3 ila 4 saat', '5 ila 6 saat', '7 ila 9 saat', '11 ila 12 saat'],
        correctOption: 3,
        explanation: 'İhtiyaç kişiye göre değişse de çoğu yetişkin en az 7 saat uyumalıdır.',
      },
      {
        question: 'Hangi alışkanlık uykuya yardımcı olur?',
        options: [
          'Her gün aynı saatte kalkmak',
          'Akşam uzun şekerleme yapmak',
          'Akşam yemeğinden sonra kahve içmek',
          'Yatakta telefona bakmak',
        ],
        correctOption: 1,
        explanation: 'Aynı saatte kalkmak biyolojik saati düzenler.',
      },
      {
        question: 'Uyku için en uygun oda hangisidir?',
        options: [
          'Aydınlık ve sıcak',
          'Televizyonu açık',
          'Sıcak ve havasız',
          'Karanlık, sessiz ve serin',
        ],
        correctOption: 4,
        explanation: 'Işık, gürültü ve sıcak uykuyu bozar.',
      },
      {
        question: 'Alkol uykuyu nasıl etkiler?',
        options: [
          'Bütün gece iyi uyutur',
          'Gecenin ilerleyen saatlerinde uykuyu böler',
          'Horlamayı önler',
          'Hiç etkilemez',
        ],
        correctOption: 2,
        explanation: 'Daha çabuk uyusanız da sonrasında daha sık uyanırsınız.',
      },
    ],
  },
  {
    articleCode: 'antibiotics',
    title: 'Doğru antibiyotik kullanımı',
    questions: [
      {
        question: 'Antibiyotikler neye etki eder?',
        options: ['Virüslere', 'Bakterilere', 'Alerjilere', 'Her türlü ateşe'],
        correctOption: 2,
        explanation: 'Soğuk algınlığı ve grip virüslerine etkileri yoktur.',
      },
      {
        question: 'Soğuk algınlığına genellikle ne iyi gelir?',
        options: [
          'Evde kalan antibiyotikler',
          'Ağır egzersiz',
          'Az su içmek',
          'Dinlenmek ve sıvı almak',
        ],
        correctOption: 4,
        explanation: 'Soğuk algınlığı çoğunlukla bir iki haftada kendiliğinden geçer.',
      },
      {
        question: 'Gereksiz antibiyotik kullanımı neye yol açabilir?',
        options: [
          'Dirençli bakterilere',
          'Güçlü bağışıklığa',
          'Daha az nezleye',
          'Sağlam kemiklere',
        ],
        correctOption: 1,
        explanation: 'Dirençli bakterilerin yaptığı enfeksiyonların tedavisi daha zordur.',
      },
      {
        question: 'Artan antibiyotikleri ne yapmalısınız?',
        options: [
          'Sonrası için saklamak',
          'Bir yakınınıza vermek',
          'Nasıl atılacağını eczacıya sormak',
          'Tuvalete dökmek',
        ],
        correctOption: 3,
        explanation: 'Artan ilaç, başka bir hastalık için yanlış ilaç veya yanlış doz olabilir.',
      },
    ],
  },
  {
    articleCode: 'stroke',
    title: 'İnmeyi tanımak',
    questions: [
      {
        question: 'Hangisi inme belirtisidir?',
        options: [
          'Burun akıntısı',
          'Gözlerde kaşıntı',
          'Boğaz ağrısı',
          'Yüzün bir tarafında ani kayma',
        ],
        correctOption: 4,
        explanation: 'Kolda ani güçsüzlük ve peltek konuşma da inme belirtisidir.',
      },
      {
        question: 'İnmeden şüphelenirseniz önce ne yapmalısınız?',
        options: ["112'yi aramak", 'Hastayı uyutmak', 'Aspirin vermek', 'Randevu almak'],
        correctOption: 1,
        explanation: 'Tedavi ne kadar erken başlarsa o kadar etkili olur.',
      },
      {
        question: 'Ambulans ekibi için en yararlı bilgi hangisidir?',
        options: [
          'Hastanın boyu',
          'Kan grubu',
          'Belirtilerin başladığı saat',
          'En son ne zaman spor yaptığı',
        ],
        correctOption: 3,
        explanation: 'Bazı tedaviler yalnızca ilk saatlerde uygulanabilir.',
      },
      {
        question: 'Belirtiler on dakika sonra geçti. Şimdi ne olacak?',
        options: [
          'Bir şey yapmak gerekmez',
          'Durum hâlâ acildir',
          'Tekrarlaması beklenir',
          'Yürüyüşe çıkılır',
        ],
        correctOption: 2,
        explanation: 'Kısa süren belirtiler daha büyük bir inmenin habercisi olabilir.',
      },
    ],
  },
];
