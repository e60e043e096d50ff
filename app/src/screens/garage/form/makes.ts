/** Suggestions only, leaning to the cars that get tuned in Europe. Any other name can be typed. */
const CATALOGUE = `
Abarth: 124 Spider, 500, 595, 695, Grande Punto, Punto Evo
Alfa Romeo: 147, 156, 159, 4C, Brera, Giulia, Giulia Quadrifoglio, Giulietta, GT, MiTo, Stelvio, Tonale
Alpina: B3, B4, B5, D3, D5, XD3
Alpine: A110, A110 R, A110 S
Aston Martin: DB9, DB11, DBS, DBX, Vanquish, Vantage
Audi: A1, A3, A4, A5, A6, A7, A8, Q2, Q3, Q5, Q7, Q8, R8, RS 3, RS 4, RS 5, RS 6, RS 7, RS Q3, RS Q8, S1, S3, S4, S5, S6, SQ5, SQ7, TT, TT RS, TTS
Bentley: Bentayga, Continental GT, Flying Spur
BMW: 118d, 118i, 120d, 128ti, 220i, 320d, 320i, 330d, 330e, 330i, 335d, 335i, 340i, 420d, 430i, 440i, 520d, 530d, 540i, M135i, M140i, M2, M240i, M3, M340i, M4, M5, M8, X1, X2, X3, X3 M, X4, X5, X5 M, X6, Z4
Chevrolet: Camaro, Corvette, Cruze
Citroën: Berlingo, C3, C4, C5, C5 Aircross, DS3, Saxo
Cupra: Ateca, Formentor, Leon, Terramar
Dacia: Duster, Jogger, Logan, Sandero
Dodge: Challenger, Charger, Durango, Viper
DS: DS 3, DS 4, DS 7
Ferrari: 296, 458, 488, 812, California, F430, F8, Portofino, Roma, SF90
Fiat: 124 Spider, 500, 500X, Bravo, Coupé, Ducato, Panda, Punto, Tipo
Ford: Fiesta, Fiesta ST, Focus, Focus RS, Focus ST, Kuga, Mondeo, Mustang, Puma, Puma ST, Ranger, Ranger Raptor, Transit
Honda: Accord, Civic, Civic Type R, CR-V, Integra Type R, Jazz, NSX, S2000
Hyundai: i10, i20, i20 N, i30, i30 N, Kona, Kona N, Santa Fe, Tucson
Infiniti: Q30, Q50, Q60
Jaguar: E-Pace, F-Pace, F-Type, XE, XF, XK
Jeep: Avenger, Cherokee, Compass, Grand Cherokee, Renegade, Wrangler
Kia: Ceed, Picanto, ProCeed GT, Sorento, Sportage, Stinger
Lamborghini: Aventador, Gallardo, Huracán, Revuelto, Urus
Lancia: Delta, Delta Integrale, Ypsilon
Land Rover: Defender, Discovery, Discovery Sport, Range Rover, Range Rover Evoque, Range Rover Sport, Range Rover Velar
Lexus: IS, IS F, LC, NX, RC, RC F, RX
Lotus: Elise, Emira, Evora, Exige
Maserati: Ghibli, GranTurismo, Grecale, Levante, MC20, Quattroporte
Mazda: 2, 3, 3 MPS, 6, CX-30, CX-5, MX-5, RX-7, RX-8
McLaren: 540C, 570S, 600LT, 650S, 720S, Artura
Mercedes-Benz: A 35 AMG, A 45 AMG, A-Class, AMG GT, B-Class, C 43 AMG, C 63 AMG, C-Class, CLA, CLA 45 AMG, CLS, E 63 AMG, E-Class, G-Class, GLA, GLC, GLE, S-Class, SL, SLK, Sprinter, Vito
Mini: Clubman, Cooper, Cooper D, Cooper S, Countryman, John Cooper Works, One
Mitsubishi: ASX, Colt, L200, Lancer, Lancer Evolution, Outlander, Pajero
Nissan: 200SX, 350Z, 370Z, GT-R, Juke, Micra, Navara, Qashqai, Skyline, X-Trail
Opel: Adam, Astra, Astra OPC, Corsa, Corsa OPC, Grandland, Insignia, Mokka
Peugeot: 106, 206, 207, 208, 208 GTi, 2008, 308, 308 GTi, 3008, 508, RCZ
Porsche: 718 Boxster, 718 Cayman, 911 Carrera, 911 GT3, 911 Turbo, Boxster, Cayenne, Cayman, Macan, Panamera
Renault: Captur, Clio, Clio R.S., Kadjar, Mégane, Mégane R.S., Trafic, Twingo
Saab: 9-3, 9-5, 900
SEAT: Arona, Ateca, Ibiza, Ibiza Cupra, Leon, Leon Cupra, Tarraco
Škoda: Fabia, Kamiq, Karoq, Kodiaq, Kodiaq RS, Octavia, Octavia RS, Scala, Superb
Smart: Forfour, Fortwo, Roadster
Subaru: BRZ, Forester, Impreza, Legacy, Levorg, WRX, WRX STI
Suzuki: Ignis, Jimny, Swift, Swift Sport, Vitara
Toyota: C-HR, Celica, Corolla, GR Supra, GR Yaris, GR86, GT86, Hilux, Land Cruiser, MR2, RAV4, Supra, Yaris
Vauxhall: Astra, Astra VXR, Corsa, Corsa VXR, Insignia
Volkswagen: Amarok, Arteon, Caddy, Golf, Golf GTD, Golf GTE, Golf GTI, Golf R, Passat, Polo, Polo GTI, Scirocco, T-Cross, T-Roc, T-Roc R, Tiguan, Touareg, Transporter, up! GTI
Volvo: C30, S60, S90, V40, V60, V70, V90, XC40, XC60, XC90
`;

export const MODELS_BY_MAKE = new Map(
  CATALOGUE.trim()
    .split('\n')
    .map((line) => {
      const [make = '', models = ''] = line.split(': ');
      return [make, models.split(', ')];
    }),
);
