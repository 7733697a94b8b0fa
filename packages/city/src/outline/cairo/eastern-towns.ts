import { placeTable } from '../tables';

const towns = `
القاهرة الجديدة | New Cairo | 30.0300,31.4700
العبور | Obour | 30.2200,31.4700 | Obour City
الشروق | El Shorouk | 30.1400,31.6200 | Shorouk City
مدينتي | Madinaty | 30.0950,31.6380
بدر | Badr | 30.1380,31.7250 | Badr City
العاصمة الإدارية | New Capital | 30.0100,31.7300 | العاصمة الإدارية الجديدة; New Administrative Capital
العاشر من رمضان | 10th of Ramadan | 30.2980,31.7420 | 10 رمضان; 10 Ramadan
مدينة المستقبل | Mostakbal City | 30.0600,31.6700
هليوبوليس الجديدة | New Heliopolis | 30.1500,31.6800
`;

const districts = `
التجمع الخامس | Fifth Settlement | 30.0100,31.4300 | التجمع; Tagamoa; Tagamo3; 5th Settlement
التجمع الأول | First Settlement | 30.0630,31.4500 | 1st Settlement
التجمع الثالث | Third Settlement | 29.9830,31.4350 | 3rd Settlement
الرحاب | El Rehab | 30.0620,31.4920 | Rehab City
القطامية | Katameya | 29.9850,31.3950
`;

const neighbourhoods = `
النرجس | El Narges | 30.0080,31.4630
البنفسج | El Banafseg | 30.0420,31.4680
الياسمين | El Yasmeen | 30.0520,31.4600
اللوتس | El Lotus | 30.0220,31.5250
الأندلس | El Andalus | 29.9930,31.5200
القرنفل | El Koronfel | 30.0500,31.5050
الشويفات | Choueifat | 30.0100,31.4080
جنوب الأكاديمية | South Academy | 30.0380,31.4350
غرب أرابيلا | West Arabella | 30.0030,31.4120
المستثمرين الشمالية | North Investors Area | 30.0420,31.4950
بيت الوطن | Beit El Watan | 30.0500,31.5650
ميفيدا | Mivida | 30.0070,31.5350
هايد بارك | Hyde Park | 29.9880,31.5550
قطامية هايتس | Katameya Heights | 29.9950,31.4080
الهايكستب | El Hikestep | 30.1550,31.4600
جولف سيتي | Golf City | 30.1820,31.4780
المنطقة الصناعية بالعبور | Obour Industrial Zone | 30.2050,31.4500
المنطقة الصناعية بالعاشر | 10th of Ramadan Industrial Zone | 30.2500,31.7450
الأردنية | El Ordoneya | 30.2900,31.7480
الروبيكي | El Robeiki | 30.1750,31.7650
الحي الحكومي | Government District | 30.0100,31.7600
حي المال والأعمال | Central Business District | 30.0120,31.6930
`;

const landmarks = `
الجامعة الأمريكية | American University in Cairo | 30.0195,31.4997 | AUC
الجامعة الألمانية | German University in Cairo | 29.9870,31.4410 | GUC
جامعة المستقبل | Future University | 30.0260,31.4920 | FUE
الجامعة البريطانية | British University in Egypt | 30.1180,31.6090 | BUE
جامعة مصر الدولية | Misr International University | 30.1700,31.4920 | MIU
كايرو فستيفال سيتي | Cairo Festival City | 30.0300,31.4080 | CFC
داون تاون مول | Downtown Mall | 30.0170,31.4130
بوينت 90 | Point 90 Mall | 30.0275,31.4960
أكاديمية الشرطة | Police Academy | 30.0480,31.4200
المستشفى الجوي | Air Force Hospital | 30.0190,31.4340
مسجد المشير طنطاوي | El Mosheer Mosque | 30.0200,31.3830
سوق العبور | Obour Market | 30.1850,31.4570
`;

export const easternTowns = placeTable({
  town: towns,
  district: districts,
  neighbourhood: neighbourhoods,
  landmark: landmarks,
});
