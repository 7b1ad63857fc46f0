import type {Page, Town} from './page';

const HOME: Page[1] = ['Home', 41.1532, -8.6187];
const STUDIO: Page[1] = ['The studio', 41.1489, -8.6035];

// prettier-ignore
export const AT_HOME: Town[] = [
  {city: 'Porto', countryCode: 'PT', zone: 'Europe/Lisbon', pages: [
    ['2026-11-14 09:40', ['Ribeira, Porto', 41.1406, -8.6131], 'calm', 'sunny', 'Before the tour boats', 'The river was flat and nobody had put the chairs out yet. Stayed until the shade reached the table.', {pictures: ['gold town', 'day sea']}],
    ['-1 18:05', ['Cedofeita, Porto', 41.1473, -8.6161], 'tired', 'cloudy', 'The long way home', 'The trams had stopped, so I went down to the water and followed it. Every kitchen window was lit.', {corners: [[41.1457, -8.6166], [41.1442, -8.6189], [41.1433, -8.6218], [41.1449, -8.6268], [41.1467, -8.6322], [41.1479, -8.6391]]}],
    ['-5 10:20', ['Bonfim, Porto', 41.1497, -8.5951], 'nostalgic', 'rainy', 'Back in the old street', 'The bakery is still there. They have painted our door green, and it looks better than it ever did.', {pictures: ['mist town']}],
    ['2019-09-02 21:15', HOME, 'excited', 'sunny', 'Keys', 'One mattress, one lamp and forty boxes. Ate dinner on the floor and could not stop opening the shutters.'],
    ['2020-03-28 16:30', HOME, 'anxious', 'cloudy', null, 'The street is so quiet that I can hear the traffic lights click. Rang my parents twice.'],
    ['2020-04-19 11:00', HOME, 'proud', 'rainy', 'A loaf with holes in it', 'Sixth try. It sang as it cooled, which I had thought was something that books made up.', {group: 'Food'}],
    ['2020-11-08 15:45', HOME, 'bored', 'rainy', null, 'Sorted the spices by height, then by name, then put them back as they were.'],
    ['2021-12-24 23:30', HOME, 'loved', 'foggy', 'Nine round a table for six', 'Cod, cabbage and the ironing board for a sideboard. Grandmother fell asleep holding her cards and still won.', {group: 'Family'}],
    ['2023-02-11 22:10', HOME, 'sad', 'rainy', 'The call', 'She went in her sleep, a little after four. I have her handwriting on every jam jar in the cupboard.', {group: 'Family', resurface: false}],
    ['2024-05-05 08:10', HOME, 'happy', 'sunny', 'One lemon', 'Four years of watering, and the balcony tree has produced a lemon the size of a walnut.'],
    ['2026-12-31 23:20', HOME, 'grateful', 'cloudy', 'Twelve raisins', 'Ran out of wishes at seven, which seems a good sign.', {group: 'Family', pictures: ['night town']}],
    ['2021-06-14 09:05', STUDIO, 'anxious', 'sunny', 'First day', 'Arrived forty minutes early and walked round the block three times.', {group: 'Work'}],
    ['2022-10-21 19:40', STUDIO, 'proud', 'windy', 'It went to print', 'Two hundred and twelve pages. Found a typo on the first one within a minute, and do not care.', {group: 'Work'}],
    ['2024-01-17 17:25', STUDIO, 'angry', 'rainy', null, 'Three weeks of drawings dropped in a meeting that I was not asked to. Wrote the email. Did not send it.', {group: 'Work'}],
    ['2026-09-30 20:50', STUDIO, 'tired', 'cloudy', 'Deadline', 'Last one out again. The cleaner and I now have a routine with the lights.', {group: 'Work'}],
    ['2022-06-23 23:55', ['Fontainhas, Porto', 41.1421, -8.6023], 'excited', null, 'São João', 'Sardine smoke in every street, and strangers hitting me on the head with plastic hammers. Our paper balloon cleared the roofs.'],
    ['2023-04-09 17:30', ['Palácio de Cristal, Porto', 41.1473, -8.6257], 'calm', 'sunny', 'Peacocks', 'Read one chapter and watched the river for the length of three.', {group: 'Outdoors'}],
    ['2023-09-16 10:15', ['Bolhão, Porto', 41.1495, -8.6071], 'happy', 'cloudy', 'Figs', 'The woman at the corner stall would not sell me the ones I chose. Hers were better.', {group: 'Food'}],
    ['2025-01-26 16:00', ['Foz do Douro, Porto', 41.1468, -8.6771], 'excited', 'windy', 'Waves over the lighthouse', 'Half the town came out to watch. Soaked to the waist from what I took for a safe distance.', {group: 'Outdoors'}],
    ['2025-11-02 11:48', ['Parque da Cidade, Porto', 41.1687, -8.6789], 'proud', 'foggy', 'Ten kilometres', 'Fifty-eight minutes. Overtaken at the end by a man dressed as a bottle of port.', {group: 'Outdoors'}],
    ['2026-03-08 13:30', ['Batalha, Porto', 41.1452, -8.6063], 'tired', 'rainy', 'Francesinha', 'Finished it, on principle. No plans for the rest of the day.', {group: 'Food'}],
    ['2026-07-18 21:05', ['Virtudes, Porto', 41.1443, -8.6181], 'loved', 'sunny', null, 'Cherries on the grass while the sun went down behind the bridge. Neither of us said much.', {pictures: ['dusk town']}],
    ['2026-10-03 07:10', ['Miragaia, Porto', 41.1432, -8.6205], 'calm', 'foggy', 'Before anyone was up', 'Could hear the river but not see it.', {group: 'Outdoors', corners: [[41.1412, -8.6172], [41.1403, -8.6142], [41.1407, -8.6098], [41.1402, -8.6031], [41.1409, -8.5968]]}],
    ['2026-12-12 18:20', ['São Bento, Porto', 41.1456, -8.6105], null, null, null, 'Chestnuts in a paper cone. Train late.'],
  ]},
  {city: 'Matosinhos', countryCode: 'PT', zone: 'Europe/Lisbon', pages: [
    ['2021-08-07 10:30', ['Matosinhos beach', 41.1759, -8.6931], 'happy', 'windy', 'Stood up', 'For perhaps two seconds, on a wave the height of my knee. It counts.', {group: 'Outdoors'}],
    ['2024-08-11 14:00', ['Rua Heróis de França, Matosinhos', 41.1831, -8.6941], 'grateful', 'sunny', "Dad's seventieth", 'Sea bass from the grill on the pavement. He made a speech, and it was mostly about the fish.', {group: 'Family'}],
  ]},
  {city: 'Pinhão', countryCode: 'PT', zone: 'Europe/Lisbon', pages: [
    ['2021-09-18 17:00', ['Pinhão', 41.1903, -7.5452], 'tired', 'sunny', 'Harvest', 'Picked from seven, trod until midnight. My feet will be purple for a week.', {nights: 2}],
  ]},
  {city: 'Terras de Bouro', countryCode: 'PT', zone: 'Europe/Lisbon', group: 'Outdoors', pages: [
    ['2020-08-15 08:30', ['Gerês', 41.7283, -8.1622], 'grateful', 'sunny', 'Out at last', 'Wild ponies on the track and a pool so cold that I shouted.', {corners: [[41.7351, -8.1581], [41.7442, -8.1603], [41.7528, -8.1549], [41.7631, -8.1502]]}],
  ]},
  {city: 'Coimbra', countryCode: 'PT', zone: 'Europe/Lisbon', pages: [
    ['2023-03-04 12:00', ["Grandmother's house", 40.2089, -8.4293], 'nostalgic', 'cloudy', 'Clearing the attic', 'Every drawing I ever sent her, in a biscuit tin, with the date on the back.', {group: 'Family'}],
    ['2025-05-23 23:50', ['Sé Velha, Coimbra', 40.2087, -8.4271], 'nostalgic', null, 'The serenade', 'Fifteen years since I stood here in the black cape. Nobody claps, and I had forgotten how loud that is.'],
  ]},
  {city: 'Lisbon', countryCode: 'PT', zone: 'Europe/Lisbon', pages: [
    ['2022-04-22 12:30', ['Lisbon', 38.7139, -9.1394], 'happy', 'sunny', 'South for the weekend', 'The light really is different. I will deny having written this.', {kind: 'city', group: 'Travel'}],
    ['2022-04-23 09:15', ['Belém, Lisbon', 38.6975, -9.2032], 'happy', 'sunny', 'Three, still warm', 'With cinnamon. The fourth was for the train and did not reach the station.', {group: 'Food'}],
    ['2022-04-23 23:10', ['Alfama, Lisbon', 38.7118, -9.1297], 'nostalgic', null, null, 'The cook came out in her apron, sang two songs, and went back to the stove.'],
    ['2025-03-12 21:40', ['Parque das Nações, Lisbon', 38.7679, -9.0973], 'lonely', 'rainy', 'Room 614', 'Talked to people all day and to nobody at all.', {group: 'Work', nights: 1}],
  ]},
  {city: 'Ponta Delgada', countryCode: 'PT', zone: 'Atlantic/Azores', group: 'Travel', pages: [
    ['2021-07-10 15:00', ['Ponta Delgada', 37.7394, -25.6687], 'calm', 'cloudy', 'A house with a pineapple on the gate', 'Four seasons before lunch, every day. Hydrangeas where other places have fences.', {nights: 6}],
    ['2021-07-12 11:20', ['Sete Cidades', 37.8393, -25.7948], 'bored', 'foggy', 'The famous view', 'We are told that one lake is green and the other blue.'],
  ]},
];
