import type { SampleArticle } from './sample-content.ts';

export const TURKISH_ARTICLES: SampleArticle[] = [
  {
    code: 'blood-pressure',
    topic: 'Kalp ve damar',
    title: 'Evde tansiyonumu nasıl ölçerim?',
    body: `Yüksek tansiyon çoğu zaman belirti vermez; anlamanın tek yolu ölçmektir. Üst koldan ölçen, doğruluğu onaylanmış bir cihaz ve kolunuza uygun bir manşet kullanın.
# Ölçüm yaparken
- Ölçümden önceki 30 dakikada kafein, sigara ve egzersizden kaçının.
- Sırtınızı yaslayıp ayaklarınızı yere basarak 5 dakika dinlenin.
- Manşeti çıplak kolunuza takın ve kolunuzu kalp hizasında destekleyin.
- Konuşmadan, bir dakika arayla iki ölçüm yapın ve ikisini de kaydedin.
# Ne zaman yardım almalı?
Evdeki ölçümlerinizin ortalaması 135/85 veya üzerindeyse doktorunuza bildirin. İlaçlarınızı kendi kendinize değiştirmeyin.
Büyük tansiyon 180 ve üzerinde ya da küçük tansiyon 120 ve üzerindeyse birkaç dakika dinlenip yeniden ölçün. Düşmüyorsa hemen doktora başvurun. Göğüs ağrısı, nefes darlığı, güç kaybı, görme veya konuşma bozukluğu da varsa beklemeden 112'yi arayın.`,
  },
  {
    code: 'activity',
    topic: 'Egzersiz',
    title: 'Ne kadar egzersiz yapmalıyım?',
    body: `Yetişkinler için hedef, haftada en az 150 dakika orta şiddette ya da 75 dakika yüksek şiddette harekettir. Az hareket bile hiç hareket etmemekten iyidir.
# Neler sayılır?
Orta şiddette hareket ederken nefesiniz hızlanır; konuşabilir ama şarkı söyleyemezsiniz. Tempolu yürüyüş, düz yolda bisiklet ve dans buna örnektir.
- Süreyi haftaya yayın; örneğin beş gün 30'ar dakika yürüyün.
- En az iki gün kas güçlendirici egzersiz ekleyin.
- Uzun süre oturuyorsanız ara verip hareket edin.
# Güvenle başlamak
Süreyi yavaş yavaş artırın. Kalp veya akciğer hastalığınız varsa önce doktorunuza danışın. Göğüs ağrısı, bayılma hissi ya da alışılmadık nefes darlığı olursa durun ve acil yardım alın.`,
  },
  {
    code: 'salt',
    topic: 'Beslenme',
    title: 'Tuzu nasıl azaltabilirim?',
    body: `Fazla tuz tansiyonu yükseltir. Yetişkinler günde 5 gramdan az tuz almalıdır. Yiyeceklerin içindeki tuz da bu miktara dahildir.
# Gizli tuz kaynakları
Ekmek, peynir, zeytin, turşu, işlenmiş et ve hazır soslar çok tuz içerebilir. Deniz tuzu ve kaya tuzundaki sodyum, sofra tuzundakiyle hemen hemen aynıdır.
# İşe yarayan küçük değişiklikler
- Yemekleri limon, sarımsak, taze otlar ve baharatla tatlandırın.
- Tuzluğu sofradan kaldırın.
- Etiketleri karşılaştırıp daha az tuzlu ürünü seçin.
Damak tadınız birkaç haftada alışır. Özellikle böbrek hastalığınız varsa ya da kalp veya tansiyon ilacı kullanıyorsanız, potasyumlu tuz kullanmadan önce doktorunuza danışın.`,
  },
  {
    code: 'sleep',
    topic: 'İyi yaşam',
    title: 'Nasıl daha iyi uyuyabilirim?',
    body: `Çoğu yetişkinin gecede 7 ila 9 saat uykuya ihtiyacı vardır. Düzenli bir uyku saati, ara sıra uzun uyumaktan daha yararlıdır.
# Yararlı alışkanlıklar
- Hafta sonu dahil her gün aynı saatte kalkın.
- Yatak odanızı karanlık, sessiz ve serin tutun.
- Yatmadan en az 6 saat önce kahve, çay ve kolayı bırakın.
- Yatmadan bir saat önce ekranları kapatın.
- Uyuyamıyorsanız kalkın ve uykunuz gelene kadar sakin bir şeyle ilgilenin.
Alkol uykunuzu getirebilir, ancak gecenin ilerleyen saatlerinde uykuyu böler.
# Ne zaman doktora gitmeli?
Uykusuzluk haftalarca sürüyor veya gününüzü etkiliyorsa ya da yüksek sesle horluyor ve uykuda nefesiniz duruyorsa randevu alın. Uykuluyken araç kullanmayın.`,
  },
  {
    code: 'antibiotics',
    topic: 'Korunma',
    title: 'Soğuk algınlığında antibiyotik gerekir mi?',
    body: `Hayır. Soğuk algınlığı ve gribe virüsler yol açar; antibiyotikler ise yalnızca bakterilere etki eder. Gereksiz kullanım yan etkilere ve bakterilerin direnç kazanmasına neden olabilir.
# Soğuk algınlığına ne iyi gelir?
Dinlenin ve yeterince sıvı alın. Ağrı veya ateş için eczacınıza danışabilirsiniz. Soğuk algınlığı çoğunlukla bir iki haftada geçer.
# Antibiyotik yazıldıysa
- Tam olarak reçetede yazıldığı gibi kullanın.
- Başkasına vermeyin, önceki hastalıktan kalanları kullanmayın.
- Artan ilaçları nasıl atacağınızı eczacınıza sorun.
# Ne zaman yardım almalı?
Ateş üç günden uzun sürerse ya da iyileşirken yeniden kötüleşirseniz doktora başvurun. Bebekler, yaşlılar, gebeler ve kronik hastalığı olanlar için daha erken danışın. Ciddi nefes darlığında 112'yi arayın.`,
  },
  {
    code: 'stroke',
    topic: 'Kalp ve damar',
    title: 'İnmenin belirtileri nelerdir?',
    body: `İnme, beyindeki bir damarın tıkanması veya yırtılmasıyla olur. Belirtiler aniden başlar ve erken tedavi hasarı azaltır.
# Dikkat edilecek belirtiler
- Yüzün bir tarafında kayma
- Bir kolda veya bacakta güçsüzlük ya da uyuşma
- Peltek veya anlamsız konuşma
- Ani görme ya da denge kaybı veya ani, şiddetli baş ağrısı
# Ne yapmalı?
Tek bir belirti bile varsa hemen 112'yi arayın. Belirtinin başladığı saati not edin. Yiyecek, içecek ve aspirin dahil hiçbir ilaç vermeyin.
Birkaç dakikada geçen belirtiler de acil durumdur. Daha büyük bir inmenin habercisi olabilir.`,
  },
  {
    code: 'balanced-meals',
    topic: 'Beslenme',
    title: 'Dengeli bir öğün nasıl olur?',
    body: `Sağlıklı beslenmek için yiyecekleri tartmanız gerekmez. Tabağınızı ölçü olarak kullanın.
# Tabağı doldururken
- Yarısı: sebze ve meyve. Günde en az beş porsiyon, yani 400 gram hedefleyin.
- Dörtte biri: bulgur veya tam buğday ekmeği gibi tam tahıllar.
- Dörtte biri: kuru fasulye, mercimek, balık, yumurta veya tavuk gibi proteinler.
Yemekleri az miktarda zeytinyağı ya da başka bir bitkisel sıvı yağla pişirin. Tatlıları, şekerli içecekleri ve işlenmiş etleri seyrek tüketin.
Diyabetiniz veya böbrek hastalığınız varsa ya da gebeyseniz, doktorunuzdan veya diyetisyeninizden size uygun bir plan isteyin.`,
  },
  {
    code: 'fluids',
    topic: 'Beslenme',
    title: 'Ne kadar su içmeliyim?',
    body: `Çoğu yetişkin için günde altı ila sekiz büyük bardak sıvı uygundur. En iyisi sudur; süt, çorba ve şekersiz çay da sayılır. İdrarın açık sarı olması yeterince içtiğinizi gösterir.
# Daha fazla sıvı gereken durumlar
- Sıcak hava ve egzersiz
- Ateş, kusma veya ishal
- Gebelik ve emzirme
Susama hissi yaşla azalır; bu yüzden yaşlılar gün boyu düzenli su içmelidir. Doktorunuz kalp veya böbrek hastalığı nedeniyle sıvıyı kısıtladıysa bu sınıra uyun.
Bilinç bulanıklığı, bayılma ya da idrarda belirgin azalma olursa acil yardım alın.`,
  },
  {
    code: 'falls',
    topic: 'Egzersiz',
    title: 'İleri yaşta düşmeler nasıl önlenir?',
    body: `Düşmek, yaşlanmanın kaçınılmaz bir parçası değildir. Haftada en az üç gün yapılan denge ve kuvvet egzersizleri düşme riskini azaltır.
# Evde
- Kayan halıları ve yerdeki kabloları kaldırın.
- Yataktan tuvalete giden yolu aydınlatın.
- Banyoya tutunma barı ve kaymaz paspas koyun.
- Ayağınıza oturan, kaymayan ayakkabı veya terlik giyin.
# Doktorunuzla
Gözlerinizi ve ilaçlarınızı her yıl kontrol ettirin. Baş dönmesi veya düşme yaşadıysanız söyleyin.
Başınızı çarptıysanız, özellikle de kan sulandırıcı kullanıyorsanız, hemen doktora başvurun. Düşen kişi kalkamıyorsa ya da kalçası, beli veya boynu yaralanmış olabilirse 112'yi arayın.`,
  },
  {
    code: 'stress',
    topic: 'İyi yaşam',
    title: 'Günlük strese ne iyi gelir?',
    body: `Stres, baskı karşısında verilen doğal bir tepkidir. Uzun sürdüğünde uykuyu, ruh halini ve dikkati etkileyebilir.
# Deneyebilecekleriniz
- Birkaç dakika boyunca burnunuzdan sakince nefes alıp ağzınızdan yavaşça verin.
- Mümkünse açık havada yürüyün.
- Büyük bir işi küçük adımlara bölün.
- Güvendiğiniz biriyle konuşun.
# Ne zaman yardım almalı?
Kaygı veya çökkünlük iki haftadan uzun sürüyor ya da günlük yaşamınızı aksatıyorsa doktora başvurun. Kendinize zarar verebileceğinizi düşünüyorsanız hemen 112'yi arayın veya acil servise gidin.`,
  },
  {
    code: 'smoking',
    topic: 'Korunma',
    title: 'Sigarayı nasıl bırakırım?',
    body: `Sigarayı bırakmak her yaşta yararlıdır. Kandaki karbonmonoksit bir gün içinde düşer; öksürük ve nefes darlığı sonraki aylarda azalır.
# Plan yapın
- Önümüzdeki iki hafta içinde bir gün seçin ve yakınlarınıza söyleyin.
- Evinizdeki ve arabanızdaki sigaraları, küllükleri kaldırın.
- Canınız sigara çektiğinde ne yapacağınızı belirleyin. İstek çoğunlukla dakikalar içinde geçer.
- Nikotin bandı, sakızı veya diğer ilaçlar için doktora danışın. Bunlar danışmanlıkla birlikte daha etkilidir.
Nargile güvenli bir seçenek değildir. Birçok kişi birkaç denemeden sonra başarır; yeniden içerseniz tekrar deneyin.`,
  },
  {
    code: 'diabetes',
    topic: 'Korunma',
    title: 'Tip 2 diyabet riskimi azaltabilir miyim?',
    body: `Çoğu zaman evet. Fazla kilonuz varsa ve kan şekeriniz sınırda yüksekse, kilonuzun yüzde 5 ila 7'sini vermek ve hareket etmek tip 2 diyabeti önleyebilir veya geciktirebilir.
# Fark yaratan alışkanlıklar
- Haftanın çoğu günü 30 dakika tempolu yürüyün.
- Şekerli içecekler yerine su için.
- Daha çok sebze, baklagil ve tam tahıl yiyin.
# Kimler tahlil yaptırmalı?
Yaşınız 35'in üzerindeyse, fazla kiloluysanız, anne, baba veya kardeşinizde diyabet varsa ya da gebelik şekeri geçirdiyseniz kan tahlili için doktorunuza danışın.
Çok susuyor, sık idrara çıkıyor ya da istemeden kilo veriyorsanız gecikmeden doktora başvurun.`,
  },
];
