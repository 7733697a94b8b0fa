import { placeTable } from '../tables';

const towns = `
القاهرة | Cairo | 30.0465,31.2400 | Al Qahira
شبرا الخيمة | Shubra El Kheima | 30.128,31.258
حلوان | Helwan | 29.849,31.334
15 مايو | 15th of May City | 29.850,31.380 | مدينة 15 مايو; 15 May
قليوب | Qalyub | 30.180,31.206
القناطر الخيرية | El Qanater El Khayreya | 30.194,31.137 | القناطر; Qanater
الخصوص | El Khusus | 30.160,31.312
الخانكة | El Khanka | 30.212,31.368
`;

const districts = `
وسط البلد | Downtown | 30.0490,31.2420 | وسط القاهرة; Wust El Balad; Downtown Cairo
الزمالك | Zamalek | 30.0620,31.2200
جاردن سيتي | Garden City | 30.0365,31.2325
المنيل | El Manial | 30.0220,31.2255 | منيل الروضة
عابدين | Abdeen | 30.0425,31.2460
بولاق | Bulaq | 30.0610,31.2330 | بولاق أبو العلا; Boulaq Abul Ela
الأزبكية | Azbakeya | 30.0560,31.2470
الموسكي | El Mosky | 30.0505,31.2540
باب الشعرية | Bab El Shaareya | 30.0560,31.2580
الجمالية | El Gamaleya | 30.0520,31.2650
الدرب الأحمر | El Darb El Ahmar | 30.0400,31.2590
السيدة زينب | El Sayeda Zeinab | 30.0300,31.2420
الخليفة | El Khalifa | 30.0220,31.2560
مصر القديمة | Old Cairo | 30.0080,31.2340 | Masr El Qadima
منشأة ناصر | Manshiyet Nasser | 30.0400,31.2770 | منشية ناصر
المقطم | Mokattam | 30.0170,31.3030
البساتين | El Basatin | 29.9820,31.2750
دار السلام | Dar El Salam | 29.9830,31.2430
المعادي | Maadi | 29.9600,31.2590
طرة | Tora | 29.9400,31.2810
المعصرة | El Maasara | 29.9060,31.2990
التبين | El Tebbin | 29.7850,31.3080
شبرا | Shubra | 30.0800,31.2460 | شبرا مصر; Shubra Masr
روض الفرج | Rod El Farag | 30.0790,31.2370
الساحل | El Sahel | 30.0970,31.2460
الشرابية | El Sharabeya | 30.0790,31.2590
الزاوية الحمراء | El Zawya El Hamra | 30.0970,31.2680
حدائق القبة | Hadayek El Kobba | 30.0890,31.2840
الوايلي | El Waily | 30.0760,31.2830
الظاهر | El Daher | 30.0630,31.2640 | الضاهر
العباسية | Abbassia | 30.0680,31.2800
الأميرية | El Amireya | 30.1060,31.2920
الزيتون | El Zeitoun | 30.1040,31.3100
المطرية | El Matareya | 30.1240,31.3070
عين شمس | Ain Shams | 30.1290,31.3300
المرج | El Marg | 30.1550,31.3390
مدينة السلام | El Salam City | 30.1660,31.4120 | السلام; El Salam
مصر الجديدة | Heliopolis | 30.0950,31.3300 | هليوبوليس; Masr El Gedida
النزهة | El Nozha | 30.1100,31.3460
مدينة نصر | Nasr City | 30.0570,31.3420 | م نصر; Madinet Nasr
`;

const neighbourhoods = `
باب اللوق | Bab El Louk | 30.0445,31.2410
العتبة | Attaba | 30.0520,31.2475
الفجالة | El Faggala | 30.0605,31.2530
المنيرة | El Mounira | 30.0345,31.2380
الروضة | El Roda | 30.0130,31.2245
الحلمية الجديدة | El Helmeya El Gedida | 30.0360,31.2520
السيدة عائشة | El Sayeda Aisha | 30.0250,31.2575
الحسين | El Hussein | 30.0478,31.2632
الدراسة | El Darrasa | 30.0490,31.2700
غمرة | Ghamra | 30.0690,31.2650
السبتية | El Sabteya | 30.0660,31.2370
الفسطاط | El Fustat | 30.0050,31.2480
عين الصيرة | Ain El Sira | 30.0150,31.2450
الهضبة الوسطى | El Hadaba El Wosta | 29.9990,31.3150
الأسمرات | El Asmarat | 30.0080,31.3400
حدائق المعادي | Hadayek El Maadi | 29.9710,31.2510
المعادي الجديدة | New Maadi | 29.9740,31.2830
دجلة | Degla | 29.9580,31.2760 | دجلة المعادي; Maadi Degla
زهراء المعادي | Zahraa El Maadi | 29.9630,31.3120
ثكنات المعادي | Sakanat El Maadi | 29.9530,31.2635
صقر قريش | Sakr Koreish | 29.9820,31.2900
المعراج | El Mearag | 29.9790,31.3150
كوتسيكا | Kozzika | 29.9350,31.2840
حدائق حلوان | Hadayek Helwan | 29.8970,31.3040
وادي حوف | Wadi Hof | 29.8790,31.3140
عين حلوان | Ain Helwan | 29.8630,31.3250
الخلفاوي | El Khalafawy | 30.0975,31.2450
المظلات | El Mazallat | 30.1040,31.2460
أغاخان | Aghakhan | 30.1020,31.2425
بهتيم | Bahtim | 30.1400,31.2800
مسطرد | Mostorod | 30.1380,31.2950
بيجام | Bigam | 30.1370,31.2530
كوبري القبة | Kobri El Kobba | 30.0870,31.2940
سراي القبة | Saray El Kobba | 30.0980,31.3040
منشية البكري | Manshiyet El Bakry | 30.0880,31.3060
حلمية الزيتون | Helmeyet El Zeitoun | 30.1140,31.3150
عزبة النخل | Ezbet El Nakhl | 30.1390,31.3250
المرج الجديدة | New Marg | 30.1640,31.3380
الألف مسكن | Alf Maskan | 30.1190,31.3400 | ألف مسكن
روكسي | Roxy | 30.0930,31.3150
الكوربة | Korba | 30.0905,31.3235
ألماظة | Almaza | 30.0900,31.3520
أرض الجولف | Ard El Golf | 30.0820,31.3370
شيراتون | Sheraton | 30.1030,31.3750 | مساكن شيراتون
النزهة الجديدة | New Nozha | 30.1260,31.3700
قباء | Qobaa | 30.1350,31.3830
الحرفيين | El Herafeyeen | 30.1520,31.3990
النهضة | El Nahda | 30.1900,31.4250
رابعة العدوية | Rabaa El Adaweya | 30.0670,31.3260 | رابعة; Rabaa
الحي السادس | 6th District, Nasr City | 30.0470,31.3120
الحي السابع | 7th District, Nasr City | 30.0450,31.3270
الحي الثامن | 8th District, Nasr City | 30.0440,31.3520
الحي العاشر | 10th District, Nasr City | 30.0460,31.3720
حي السفارات | Embassies District | 30.0400,31.3310
زهراء مدينة نصر | Zahraa Nasr City | 30.0480,31.3900
حي الواحة | El Waha | 30.0370,31.3800
السكاكيني | El Sakakini | 30.0660,31.2670
الدمرداش | El Demerdash | 30.0770,31.2770
منشية الصدر | Manshiyet El Sadr | 30.0820,31.2870
حمامات القبة | Hammamat El Kobba | 30.0910,31.2990
دير الملاك | Deir El Malak | 30.0820,31.2780
مسرة | Massara | 30.0710,31.2450
سانت تريزا | St Teresa | 30.0880,31.2455
جزيرة بدران | Geziret Badran | 30.0710,31.2400
القللي | El Kolali | 30.0610,31.2420
التوفيقية | El Tawfikeya | 30.0545,31.2415
لاظوغلي | Lazoghly | 30.0375,31.2405
فم الخليج | Fom El Khalig | 30.0225,31.2330
زينهم | Zeinhom | 30.0240,31.2450
الملك الصالح | El Malek El Saleh | 30.0170,31.2320
مار جرجس | Mar Girgis | 30.0060,31.2305
عزبة خير الله | Ezbet Khairallah | 29.9950,31.2480
الإمام الشافعي | El Imam El Shafei | 30.0120,31.2580
الدويقة | El Doweika | 30.0440,31.2890
عرب المعادي | Arab El Maadi | 29.9680,31.2640
سرايات المعادي | Sarayat El Maadi | 29.9570,31.2680
طرة الأسمنت | Tora El Asmant | 29.9260,31.2880
كفر العلو | Kafr El Elw | 29.8200,31.3050
عزبة الهجانة | Ezbet El Haggana | 30.0700,31.3880
النعام | El Naam | 30.1180,31.3220
سانت فاتيما | Saint Fatima | 30.1040,31.3440
المسلة | El Masalla | 30.1300,31.3070
كفر الشرفا | Kafr El Shorafa | 30.1600,31.3620
بركة الحاج | Berket El Hag | 30.1620,31.3780
القلج | El Qalag | 30.1820,31.3620
ميت نما | Mit Nama | 30.1520,31.2330
باسوس | Basous | 30.1370,31.2200
أم بيومي | Om Bayoumi | 30.1450,31.2600
`;

const landmarks = `
ميدان التحرير | Tahrir Square | 30.0444,31.2357
محطة رمسيس | Ramses Station | 30.0630,31.2470 | ميدان رمسيس; Ramses Square
المتحف المصري | Egyptian Museum | 30.0478,31.2336
دار الأوبرا | Cairo Opera House | 30.0425,31.2240
برج القاهرة | Cairo Tower | 30.0459,31.2243
ماسبيرو | Maspero | 30.0535,31.2315
نايل سيتي | Nile City Towers | 30.0715,31.2285
خان الخليلي | Khan El Khalili | 30.0477,31.2620
حديقة الأزهر | Al Azhar Park | 30.0405,31.2650
قلعة صلاح الدين | Cairo Citadel | 30.0295,31.2610 | القلعة
مستشفى قصر العيني | Kasr El Aini Hospital | 30.0305,31.2275
متحف الحضارة | Museum of Egyptian Civilization | 30.0085,31.2482
جامع عمرو بن العاص | Mosque of Amr | 30.0101,31.2331
ميدان النافورة | Nafoura Square | 30.0150,31.2900
كارفور المعادي | Maadi City Centre | 29.9830,31.3160
ميدان الجزائر | El Gazaer Square | 29.9745,31.2790
جامعة حلوان | Helwan University | 29.8680,31.3170
موقف عبود | Abboud Bus Station | 30.1060,31.2540
دوران شبرا | Dawaran Shubra | 30.0805,31.2452
جامعة عين شمس | Ain Shams University | 30.0770,31.2850
استاد القاهرة | Cairo Stadium | 30.0690,31.3120
أرض المعارض | Fair Zone | 30.0720,31.3010
جامعة الأزهر | Al Azhar University | 30.0570,31.3140
سيتي ستارز | City Stars | 30.0730,31.3460
الحديقة الدولية | International Park | 30.0500,31.3360
النادي الأهلي مدينة نصر | Al Ahly Club, Nasr City | 30.0700,31.3570
قصر البارون | Baron Palace | 30.0867,31.3303
الميريلاند | Merryland | 30.0965,31.3185
ميدان تريومف | Triumph Square | 30.1010,31.3390
ميدان الحجاز | El Hegaz Square | 30.1110,31.3460
ميدان سفير | Safir Square | 30.0980,31.3390
نادي الشمس | El Shams Club | 30.1200,31.3490
مطار القاهرة | Cairo Airport | 30.1130,31.3970 | المطار; مطار القاهرة الدولي; Airport
محطة عدلي منصور | Adly Mansour Station | 30.1470,31.4210
`;

export const eastBank = placeTable({
  town: towns,
  district: districts,
  neighbourhood: neighbourhoods,
  landmark: landmarks,
});
