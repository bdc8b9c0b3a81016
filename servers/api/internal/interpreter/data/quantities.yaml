# Phrases with a value, grouped by tag.

number:
  0.1: point one
  0.2: point two
  0.25: a? quarter, a? quarter of a
  0.3: point three
  0.4: point four
  0.5: a? half, half a|an, half of a, and a half, point five
  0.6: point six
  0.7: point seven
  0.8: point eight
  0.9: point nine
  1: one
  2: two, a? couple of?
  3: three, a? few
  4: four
  5: five
  6: six
  7: seven
  8: eight
  9: nine
  10: ten
  11: eleven
  12: twelve
  13: thirteen
  14: fourteen
  15: fifteen
  16: sixteen
  17: seventeen
  18: eighteen
  19: nineteen
  20: twenty
  30: thirty
  40: forty
  50: fifty
  60: sixty
  70: seventy
  80: eighty
  90: ninety
  100: a|one? hundred

# Kilometers per unit. A minute is at 30 km/h, or at 4.8 km/h on foot.
distanceUnit:
  0.0003048: feet, foot, ft
  0.0009144: yards
  0.001: meter, meters, metre, metres, m
  0.08: minute|minutes|min|mins walk|walking|stroll, minute|minutes|min|mins on|by foot
  0.15: block, blocks, city blocks
  0.5: minute|minutes|min|mins drive|driving|ride?
  1: kilometer, kilometers, kilometre, kilometres, km, kms
  1.609344: mile, miles, mi
  2.414016: mile and a half

# Hours since midnight.
clockTime:
  0: 12? midnight, mid night
  12: 12? noon, midday, noontime

# The hour that stands for a part of the day.
dayPart:
  7: early, early morning, early in the morning
  9: in the morning, morning, mornings
  12.5: lunch, lunches, lunchtime, luncheon
  15: in the afternoon, afternoon, afternoons, this afternoon, late lunch|afternoon
  17: early dinner|supper|evening
  19: dinner, dinners, dinnertime, supper, in the evening, evening, evenings, this evening
  21: night, nights, tonight, tonite, nite

# The index in dayNames.
day:
  0: monday, mondays
  1: tuesday, tuesdays
  2: wednesday, wednesdays
  3: thursday, thursdays
  4: friday, fridays
  5: saturday, saturdays, weekend, weekends
  6: sunday, sundays
  7: today
  8: tomorrow
