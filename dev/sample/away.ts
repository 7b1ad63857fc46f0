import type {Town} from './page';

// prettier-ignore
export const AWAY: Town[] = [
  {city: 'Berlin', countryCode: 'DE', zone: 'Europe/Berlin', pages: [
    ['-1 15:10', ['Mitte, Berlin', 52.5244, 13.4021], 'happy', 'snowy', 'First snow of the year', 'Everyone in the office went to the window at once. Then a run for the airport.', {group: 'Work', pictures: ['frost town']}],
    ['2018-10-01 19:00', ['Neukölln, Berlin', 52.4862, 13.4337], 'anxious', 'rainy', 'A room for the autumn', 'Fourth floor, no lift, a tiled stove. I know eleven words of German and two of them are Straße.', {nights: 75}],
    ['2018-10-21 14:30', ['Tempelhofer Feld, Berlin', 52.4736, 13.4034], 'happy', 'windy', 'Cycling down a runway', 'Tailwind all the way out. Learned about the headwind afterwards.'],
    ['2018-11-18 16:05', ['Kreuzberg, Berlin', 52.4958, 13.4203], 'lonely', 'cloudy', 'Dark at four', 'Along the canal to have somewhere to be. Swans, all in pairs.', {corners: [[52.4966, 13.4141], [52.4957, 13.4083], [52.4979, 13.4006], [52.4973, 13.3917]]}],
    ['2018-12-14 22:45', ['Prenzlauer Berg, Berlin', 52.5391, 13.4131], 'grateful', 'snowy', 'A leaving party', 'I came knowing nobody, and fourteen people turned up.'],
  ]},
  {city: 'Paris', countryCode: 'FR', zone: 'Europe/Paris', group: 'Travel', pages: [
    ['2019-05-10 13:00', ['Paris', 48.8566, 2.3522], 'excited', 'cloudy', 'Paris, with no plan', 'Left the guidebook on the plane, and it was the making of the trip.', {kind: 'city'}],
    ['2019-05-11 20:30', ['Île Saint-Louis, Paris', 48.8519, 2.3563], 'loved', 'sunny', 'Bridge after bridge', 'We meant to turn back at each one.', {corners: [[48.8553, 2.3502], [48.8572, 2.3413], [48.8599, 2.3296], [48.8636, 2.3136], [48.8634, 2.3017], [48.8598, 2.2921]]}],
    ['2019-05-12 11:10', ['Gare du Nord, Paris', 48.8809, 2.3553], 'angry', 'rainy', 'Wallet', 'Gone between two stops. It was the photograph in it that I minded.'],
  ]},
  {city: 'Edinburgh', countryCode: 'GB', zone: 'Europe/London', group: 'Travel', pages: [
    ['2023-08-12 22:00', ['Old Town, Edinburgh', 55.9486, -3.1899], 'excited', 'rainy', 'Five shows in a day', 'The best was in a cellar, for an audience of six.'],
    ['2023-08-14 05:15', ['Holyrood Park, Edinburgh', 55.9514, -3.1707], 'proud', 'windy', 'Up for the sunrise', 'Saw it for nearly a minute before the cloud came back.', {corners: [[55.9503, -3.1641], [55.9471, -3.1598], [55.9441, -3.1618]]}],
  ]},
  {city: 'Tromsø', countryCode: 'NO', zone: 'Europe/Oslo', group: 'Travel', pages: [
    ['2024-02-08 14:00', ['Tromsø', 69.6492, 18.9553], 'calm', 'snowy', 'A cabin by the harbour', 'Blue light until two, then lamps. Everyone leaves their curtains open.', {nights: 4}],
    ['2024-02-11 23:35', ['Kvaløya, Tromsø', 69.6951, 18.6172], 'grateful', null, 'On the last night', 'Three nights of cloud, and then the whole sky moved. I forgot that I had a camera.', {pictures: ['night peaks']}],
  ]},
  {city: 'Bergen', countryCode: 'NO', zone: 'Europe/Oslo', group: 'Travel', pages: [
    ['2024-02-13 11:15', ['Bryggen, Bergen', 60.3975, 5.3242], 'calm', 'rainy', 'Between two planes', 'Five hours, one cinnamon bun, and the loan of an umbrella from a man who said that everyone has three.'],
  ]},
  {city: 'Gothenburg', countryCode: 'SE', zone: 'Europe/Stockholm', group: 'Travel', pages: [
    ['2025-06-20 22:40', ['Saltholmen, Gothenburg', 57.6603, 11.8408], 'happy', 'sunny', 'Midsummer', 'Danced round a pole like a frog, with a judge and two dentists. It is still not dark.'],
  ]},
  {city: 'Cork', countryCode: 'IE', zone: 'Europe/Dublin', group: 'Family', pages: [
    ['2023-06-17 23:20', ['Shandon, Cork', 51.9033, -8.4763], 'loved', 'cloudy', "My cousin's wedding", 'They let the guests ring the church bells. The whole town now knows that I cannot count to eight.'],
  ]},
  {city: 'Barcelona', countryCode: 'ES', zone: 'Europe/Madrid', group: 'Work', pages: [
    ['2026-04-23 12:45', ['Gràcia, Barcelona', 41.4026, 2.1567], 'proud', 'sunny', 'Books and roses', 'Found ours on a stall, and moved it to the front when nobody was looking.', {pictures: ['rose town']}],
  ]},
  {city: 'Naples', countryCode: 'IT', zone: 'Europe/Rome', pages: [
    ['2022-09-09 20:15', ['Centro Storico, Naples', 40.8506, 14.2572], 'happy', 'sunny', 'Ticket number 84', 'An hour in the street for a pizza that took sixty seconds. No complaints.', {group: 'Food'}],
    ['2022-09-11 08:50', ['Molo Beverello, Naples', 40.8374, 14.2551], 'bored', 'windy', null, 'Ferry cancelled. So is the next one.', {group: 'Travel'}],
  ]},
  {city: 'Seville', countryCode: 'ES', zone: 'Europe/Madrid', group: 'Travel', pages: [
    ['2024-03-22 19:00', ['Santa Cruz, Seville', 37.3853, -5.9897], 'loved', 'sunny', 'Orange blossom', 'The whole city smells of it. Asked the question in a courtyard, and got the answer before I had finished.'],
    ['2024-03-23 22:30', ['Triana, Seville', 37.3848, -6.0032], 'excited', null, null, 'Rang everyone we know from a bar where we could not hear them.'],
  ]},
  {city: 'Istanbul', countryCode: 'TR', zone: 'Europe/Istanbul', group: 'Travel', pages: [
    ['2023-10-19 10:00', ['İstanbul', 41.0166, 28.9741], 'excited', 'cloudy', 'Two continents before lunch', 'Tea on the ferry, with gulls keeping pace at the rail.', {kind: 'city'}],
    ['2023-10-21 10:45', ['Kadıköy, Istanbul', 40.9903, 29.0252], 'grateful', 'sunny', 'Breakfast, in nineteen dishes', 'A cat took the fourth chair and was served as well.', {group: 'Food'}],
  ]},
  {city: 'Marrakesh', countryCode: 'MA', zone: 'Africa/Casablanca', group: 'Travel', pages: [
    ['2020-01-24 18:30', ['Medina, Marrakesh', 31.6295, -7.9867], 'anxious', 'sunny', 'Lost, twice', 'The door had no number. Behind it were a fountain and complete silence.', {nights: 3}],
  ]},
  {city: 'Andermatt', countryCode: 'CH', zone: 'Europe/Zurich', group: 'Travel', pages: [
    ['-2 17:30', ['Andermatt', 46.6356, 8.5939], 'grateful', 'foggy', 'The inn above the pass', 'Soup, a stove, and no signal at all.', {nights: 3, pictures: ['frost peaks']}],
  ]},
  {city: 'Seoul', countryCode: 'KR', zone: 'Asia/Seoul', group: 'Travel', pages: [
    ['2025-10-17 16:00', ['Bukchon, Seoul', 37.5826, 126.9836], 'excited', 'sunny', '서울', 'A warm floor to sleep on, and a persimmon tree in the yard.', {nights: 5}],
    ['2025-10-18 16:45', ['Yeouido, Seoul', 37.5284, 126.9341], 'happy', 'windy', 'Kites', 'A boy lent us his, and we ran the whole length of the river bank before it lifted.', {pictures: ['day town']}],
  ]},
  {city: 'Da Nang', countryCode: 'VN', zone: 'Asia/Ho_Chi_Minh', group: 'Travel', pages: [
    ['2019-12-07 21:00', ['Đà Nẵng', 16.0612, 108.2272], 'excited', 'cloudy', 'The bridge breathes fire', 'And then water, which nobody had mentioned.'],
  ]},
  {city: 'New York City', countryCode: 'US', zone: 'America/New_York', pages: [
    ['2023-12-19 21:30', ['Williamsburg, New York City', 40.7171, -73.9625], 'loved', 'snowy', "My sister's sofa", 'Two years since we were in one room. Argued about the washing-up within the hour. Bliss.', {group: 'Family', nights: 8}],
    ['2023-12-22 10:30', ['Central Park, New York City', 40.7661, -73.9772], 'happy', 'sunny', 'Bottom to top', 'With the baby asleep in my coat the whole way.', {group: 'Family', corners: [[40.7701, -73.9724], [40.7741, -73.9709], [40.7794, -73.9691], [40.7858, -73.9663], [40.7966, -73.9545]]}],
    ['2023-12-27 17:15', ['JFK Airport, New York City', 40.6446, -73.7822], 'sad', 'rainy', null, 'He will be walking the next time I see him.', {group: 'Family'}],
  ]},
  {city: 'Łódź', countryCode: 'PL', zone: 'Europe/Warsaw', group: 'Work', pages: [
    ['2024-10-10 11:00', ['Księży Młyn, Łódź', 51.7531, 19.4821], 'anxious', 'cloudy', 'The talk', 'Two hundred chairs in an old cotton mill. My slides opened upside down, and after that nothing could frighten me.'],
    ['2024-10-11 19:20', ['Piotrkowska, Łódź', 51.7651, 19.4571], 'happy', 'rainy', null, 'Learned at last how to say where I am. It sounds like woodge.'],
  ]},
  {city: 'Amsterdam', countryCode: 'NL', zone: 'Europe/Amsterdam', group: 'Travel', pages: [
    ['2025-04-17 16:00', ['Jordaan, Amsterdam', 52.3752, 4.8832], 'calm', 'cloudy', 'The houseboat', 'Woken by a coot at eye level. The floor rocks when the post goes by.', {nights: 3}],
    ['2025-04-18 10:30', ['Museumplein, Amsterdam', 52.3599, 4.8852], 'nostalgic', 'rainy', 'The milkmaid', 'She hung in our kitchen all my childhood. I had no idea that she was so small.'],
    ['2025-04-19 14:10', ['Noord, Amsterdam', 52.4011, 4.8931], 'tired', 'windy', null, 'Cycled into the wind in both directions, which should not be possible.'],
  ]},
  {city: 'Santiago de Compostela', countryCode: 'ES', zone: 'Europe/Madrid', group: 'Outdoors', pages: [
    ['2022-05-28 11:30', ['Santiago de Compostela', 42.8571, -8.5712], 'proud', 'rainy', 'The last hour', 'Eleven days from my own front door. I slowed down when I saw the towers, because I did not want it to be over.', {corners: [[42.8642, -8.5631], [42.8709, -8.5562], [42.8766, -8.5472], [42.8805, -8.5457]]}],
    ['2022-05-29 13:45', ['Mercado de Abastos, Santiago de Compostela', 42.8798, -8.5412], 'lonely', 'cloudy', null, 'Everyone I walked with has gone home. Octopus for one.', {group: 'Food'}],
  ]},
  {city: 'São Paulo', countryCode: 'BR', zone: 'America/Sao_Paulo', pages: [
    ['2025-09-06 15:30', ['São Paulo', -23.5614, -46.6559], 'proud', 'cloudy', 'The book fair', 'A stranger asked me to sign her copy. It had a cracked spine and a coffee ring.', {kind: 'city', group: 'Work'}],
  ]},
  {city: 'Rio de Janeiro', countryCode: 'BR', zone: 'America/Sao_Paulo', group: 'Travel', pages: [
    ['2025-09-10 17:40', ['Arpoador, Rio de Janeiro', -22.9899, -43.1913], 'grateful', 'sunny', 'They applaud the sunset', 'Every evening, apparently. So did I.', {pictures: ['dusk sea']}],
  ]},
];
