import type {Town} from './page';

const inCountry = (countryCode: string, zone: string) =>
  ({countryCode, zone, group: 'Travel'}) as const;
const JAPAN = inCountry('JP', 'Asia/Tokyo');
const SWITZERLAND = inCountry('CH', 'Europe/Zurich');
const SOUTH_AFRICA = inCountry('ZA', 'Africa/Johannesburg');

// prettier-ignore
export const TRIPS: Town[] = [
  {city: 'Tokyo', ...JAPAN, pages: [
    ['2026-10-16 21:40', ['Shinjuku, Tokyo', 35.6931, 139.6995], 'excited', 'rainy', 'Exit B14', 'Nineteen hours in the air, and one more inside the station. A woman in a grey suit saw us turning the map round, walked us ten minutes to the door of the hotel, bowed, and ran back the way we had come.', {nights: 3, pictures: ['dusk town', 'night town', 'rose hills']}],
    ['2026-10-17 12:10', ['Yanaka, Tokyo', 35.7276, 139.7665], 'happy', 'sunny', 'Seven seats', 'He has made the same ramen for forty years, and says that he is getting close.\n\nAfterwards we went through the cemetery, where every cat has a tomb of its own to lie on, and down to the pond at Ueno.', {group: 'Food', corners: [[35.7252, 139.7707], [35.7216, 139.7719], [35.7178, 139.7738], [35.7141, 139.7727], [35.7122, 139.7706]], pictures: ['gold town']}],
  ]},
  {city: 'Hakone', ...JAPAN, pages: [
    ['2026-10-19 17:30', ['Lake Ashi, Hakone', 35.2048, 139.0253], 'calm', 'foggy', 'Four minutes of Fuji', 'Black eggs and sulphur all morning, and cloud down to the water. Then the mountain showed itself, and everyone on the boat stopped talking.', {nights: 2, starred: true, pictures: ['rose peaks', 'mist forest', 'day sea']}],
    ['2026-10-20 21:15', ['Gōra, Hakone', 35.2506, 139.0483], 'grateful', 'rainy', 'Eleven small dishes', 'I could name three of them. Sat in the outdoor bath afterwards with cold rain on my head, and could not think of one thing that needed doing.'],
  ]},
  {city: 'Takayama', ...JAPAN, pages: [
    ['2026-10-22 08:05', ['Miyagawa market, Takayama', 36.1446, 137.2579], 'happy', 'sunny', 'An apple the size of my head', 'The maples have already turned up here. The woman who sold it to us wrapped it like a wedding present, and it lasted the whole train ride south.', {pictures: ['gold forest', 'frost peaks']}],
  ]},
  {city: 'Kyoto', ...JAPAN, pages: [
    ['2026-10-23 06:20', ['Fushimi, Kyoto', 34.9671, 135.7727], 'proud', 'foggy', '京都, early', 'Up at five, for once in our lives. Had the red gates to ourselves all the way to the top, but for a man sweeping each step.', {pictures: ['mist hills', 'rose forest']}],
    ['2026-10-24 15:00', ['Sakyō, Kyoto', 35.0268, 135.7953], 'calm', 'rainy', "The philosopher's path", 'Thought mainly about lunch.', {corners: [[35.0236, 135.7951], [35.0211, 135.7941], [35.0184, 135.7957], [35.0155, 135.7956]]}],
  ]},
  {city: 'Onomichi', ...JAPAN, pages: [
    ['2026-10-26 16:50', ['Onomichi', 34.4089, 133.205], 'grateful', 'windy', 'Six bridges', 'Hired two bicycles and rode out over the islands, through lemon groves. A farmer stopped us to fill our baskets, and would not hear of money.', {pictures: ['day sea', 'dusk sea', 'gold hills']}],
    ['2026-10-27 09:30', ['Onomichi station', 34.4047, 133.1932], 'nostalgic', 'sunny', 'The long way back', 'Four trains and two planes to go. The suitcase smells of lemons.'],
  ]},

  {city: 'Bern', ...SWITZERLAND, pages: [
    ['2026-06-21 15:20', ['Marzili, Bern', 46.9424, 7.4449], 'happy', 'sunny', 'First swim', 'The river was colder than it looked, and a great deal faster. People commute like this, with their suits in a dry bag.', {pictures: ['day town']}],
    ['2026-06-22 19:30', ['Rosengarten, Bern', 46.9514, 7.4604], 'calm', 'cloudy', null, 'Bread, cheese and all the roofs. Behind them, very small, the mountains that we have said we will walk up.'],
  ]},
  {city: 'Grindelwald', ...SWITZERLAND, pages: [
    ['2026-06-24 09:10', ['First, Grindelwald', 46.6605, 8.0536], 'proud', 'sunny', 'Up to the lake', 'Cowbells the whole way, and snow still lying in the hollows. At the top the water was so still that we whispered.', {starred: true, corners: [[46.6627, 8.0478], [46.6641, 8.0396], [46.6668, 8.0311], [46.6692, 8.0236]], pictures: ['day peaks', 'frost peaks', 'mist forest']}],
  ]},
  {city: 'Zermatt', ...SWITZERLAND, pages: [
    ['2026-06-26 05:35', ['Zermatt', 46.0178, 7.7461], 'excited', 'sunny', 'Like a match being struck', 'Stood on the bridge in pyjamas and a coat. The tip of the Matterhorn caught first, and the light ran down it.', {pictures: ['gold peaks']}],
  ]},
  {city: 'Lugano', ...SWITZERLAND, pages: [
    ['2026-06-28 20:45', ['Lugano', 46.0037, 8.9511], 'loved', 'sunny', 'Palm trees', 'Breakfast beside a glacier, and supper in Italian. Neither of us can manage stairs.', {pictures: ['dusk sea']}],
  ]},

  {city: 'Cape Town', ...SOUTH_AFRICA, pages: [
    ['2026-02-13 12:00', ['Cape Town', -33.9249, 18.4241], 'excited', 'windy', 'Summer in February', 'Left home in the rain with two jumpers on. Here the mountain is at the end of every street, with a cloud poured over it.', {kind: 'city', pictures: ['day hills']}],
    ['2026-02-15 18:10', ["Lion's Head, Cape Town", -33.9369, 18.3949], 'anxious', 'sunny', 'Nobody mentioned the ladders', 'Did not look down until the top, and then could not stop. Came back by the light of a stranger\'s phone.', {starred: true, corners: [[-33.9382, 18.3911], [-33.9366, 18.3872], [-33.9336, 18.3879], [-33.9351, 18.3892]], pictures: ['gold sea', 'dusk peaks']}],
    ['2026-02-17 09:30', ['Boulders Beach, Cape Town', -34.1975, 18.4512], 'happy', 'sunny', 'Penguins', 'They bray like donkeys. One sat on my towel and I waited for it to finish.', {pictures: ['day sea']}],
  ]},
  {city: 'Hermanus', ...SOUTH_AFRICA, pages: [
    ['2026-02-19 22:20', ['Hermanus', -34.4208, 19.2433], 'calm', null, 'The wrong month for whales', 'So we looked at the stars instead. Orion is upside down here, and does not seem to mind.', {nights: 2, pictures: ['night sea']}],
  ]},
];
