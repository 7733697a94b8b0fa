import { placeTable } from '../tables';

const towns = `
الجيزة | Giza | 30.0110,31.2080
6 أكتوبر | 6th of October City | 29.9620,30.9250 | أكتوبر; السادس من أكتوبر; October; 6 October
الشيخ زايد | Sheikh Zayed | 30.0400,30.9850 | زايد; Zayed
حدائق أكتوبر | October Gardens | 29.9250,31.0450 | Hadayek October
كرداسة | Kerdasa | 30.0320,31.1120
أوسيم | Ausim | 30.1230,31.1360
الحوامدية | El Hawamdeya | 29.8980,31.2630
البدرشين | El Badrashein | 29.8510,31.2690
أبو النمرس | Abu El Nomros | 29.9480,31.2150
`;

const districts = `
الدقي | Dokki | 30.0385,31.2090
المهندسين | Mohandessin | 30.0560,31.2000
العجوزة | Agouza | 30.0540,31.2110
إمبابة | Imbaba | 30.0800,31.2080
الوراق | El Warraq | 30.1000,31.2060
بولاق الدكرور | Bulaq El Dakrour | 30.0350,31.1880
فيصل | Faisal | 30.0040,31.1690
الهرم | Haram | 29.9950,31.1560 | الأهرام; Al Ahram
العمرانية | El Omraneya | 29.9980,31.1970
الطالبية | El Talbeya | 29.9970,31.1770
حدائق الأهرام | Hadayek El Ahram | 29.9680,31.1000 | Pyramids Gardens; هضبة الأهرام
`;

const neighbourhoods = `
ميت عقبة | Mit Okba | 30.0630,31.1960
الكيت كات | Kit Kat | 30.0670,31.2115
الصحفيين | El Sahafeyeen | 30.0680,31.2020
أرض اللواء | Ard El Lewa | 30.0560,31.1840
بين السرايات | Bein El Sarayat | 30.0310,31.2040
المنيرة الغربية | West Mounira | 30.0870,31.2010
بشتيل | Bashtil | 30.0860,31.1810
البراجيل | El Baragil | 30.0780,31.1550
المعتمدية | El Moatamadeya | 30.0560,31.1680
ناهيا | Nahya | 30.0490,31.1270
صفط اللبن | Saft El Laban | 30.0280,31.1700
كفر طهرمس | Kafr Tohormos | 30.0150,31.1690
الطوابق | El Tawabek | 30.0010,31.1570
المريوطية | Marioteya | 29.9900,31.1480
اللبيني | El Lebeny | 29.9900,31.1410
نزلة السمان | Nazlet El Semman | 29.9760,31.1420
الرماية | El Remaya | 29.9960,31.1180
ساقية مكي | Sakiat Mekky | 29.9950,31.2090
المنيب | El Moneeb | 29.9810,31.2110
أم المصريين | Om El Masryeen | 30.0050,31.2080
ترسا | Tersa | 29.9720,31.1980
شبرامنت | Shabramant | 29.9400,31.1900
سقارة | Saqqara | 29.8520,31.2220
أبو رواش | Abu Rawash | 30.0450,31.0900
جزيرة الوراق | Warraq Island | 30.1130,31.2230
نيو جيزة | New Giza | 30.0050,31.0620
بالم هيلز | Palm Hills | 30.0050,31.0200
دريم لاند | Dreamland | 29.9710,31.0450
الحي المتميز | El Motamayez District | 29.9930,30.9680
الحي الأول | 1st District, October | 29.9800,30.9540
الحي الثاني | 2nd District, October | 29.9690,30.9560
الحي الثالث | 3rd District, October | 29.9590,30.9370
الحي السابع | 7th District, October | 29.9720,30.9370
الحي الحادي عشر | 11th District, October | 29.9500,30.9020
غرب سوميد | West Somid | 29.9920,30.9450
التوسعات الشمالية | Northern Expansions | 30.0030,30.9370
المنطقة الصناعية بأكتوبر | October Industrial Zone | 29.9250,30.8850
بيفرلي هيلز | Beverly Hills | 30.0600,30.9450
الربوة | El Rabwa | 30.0620,30.9880
`;

const landmarks = `
القرية الذكية | Smart Village | 30.0735,31.0175 | سمارت فيليج
جامعة القاهرة | Cairo University | 30.0270,31.2085
حديقة الحيوان | Giza Zoo | 30.0240,31.2135
ميدان الجيزة | Giza Square | 30.0155,31.2120
ميدان المساحة | Mesaha Square | 30.0345,31.2130
ميدان لبنان | Lebanon Square | 30.0605,31.1930
ميدان سفنكس | Sphinx Square | 30.0615,31.2080
ميدان مصطفى محمود | Mostafa Mahmoud Square | 30.0545,31.2005
نادي الصيد | Shooting Club | 30.0460,31.2030
نادي الزمالك | Zamalek Club | 30.0595,31.2030
مترو البحوث | Bohooth Metro | 30.0357,31.2003 | البحوث
أهرامات الجيزة | Giza Pyramids | 29.9792,31.1342 | الأهرامات; Pyramids
المتحف المصري الكبير | Grand Egyptian Museum | 29.9945,31.1195
ميدان الرماية | Remaya Square | 29.9900,31.1280
داندي مول | Dandy Mall | 30.0640,31.0290
هايبر وان | Hyper One | 30.0300,31.0200
أركان | Arkan Plaza | 30.0200,31.0030
جامعة النيل | Nile University | 30.0120,30.9870
ميدان جهينة | Juhayna Square | 30.0100,30.9800
مول العرب | Mall of Arabia | 30.0070,30.9730
مول مصر | Mall of Egypt | 29.9720,31.0170
مسجد الحصري | El Hosary Mosque | 29.9730,30.9440 | الحصري; ميدان الحصري; Hosary
جامعة مصر للعلوم والتكنولوجيا | MUST University | 29.9970,30.9660
مدينة الإنتاج الإعلامي | Media Production City | 29.9630,31.0200
مدينة زويل | Zewail City | 29.9420,31.0650
مطار سفنكس | Sphinx Airport | 30.1100,30.8950
`;

export const westBank = placeTable({
  town: towns,
  district: districts,
  neighbourhood: neighbourhoods,
  landmark: landmarks,
});
