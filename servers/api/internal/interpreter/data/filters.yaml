# Phrases that set a field of the intent. "a|b" is either word and "a?" is an optional word. Words are
# normalized (lower case, no apostrophes), and the longest phrase wins. The names of the diets are in
# the taxonomy.

# Diets
- filter: { diet: vegetarian }
  phrases: no|without meat or|and fish,
    veggie food|option|options|place|places|restaurant|restaurants|friendly|menu|meal|meals
- filter: { diet: vegan }
  phrases: no|without animal products
- filter: { diet: gluten_free }
  phrases: celiac|celiacs|coeliac|coeliacs disease?, gf, gluten friendly
- filter: { diet: dairy_free }
  phrases: lactose intolerant|intolerance

# Amenities
- filter: { amenity: drive_through }
  phrases: drive thru|through|thrus|throughs|threw|up window?, drivethru, drivethrough
- filter: { amenity: outdoor_seating }
  phrases:
    patio|patios|terrace|outdoor|outdoors|outside|courtyard|sidewalk|deck seating|seats|tables|table|area?,
    out door|doors|side seating|sitting?, al fresco, alfresco, open air seating?, garden seating,
    sit|seating|seats|tables|table outside|outdoors
- filter: { amenity: takeaway }
  phrases:
    takeout|takeaway|carryout|takeouts service?, take|carry out|outs service?, take away|home, to go, pick up,
    pickup, curbside, curb side?
- filter: { amenity: delivery }
  phrases: free? delivery service?, deliver, delivers, delivered, delivering, deliveries, order in
- filter: { amenity: wifi }
  phrases: free? wifi|internet|wireless access|connection?, free? wi fi, hotspot, wlan
- filter: { amenity: wheelchair }
  phrases:
    wheelchair|wheelchairs|handicap|handicapped|disabled|disability access|accessible|accessibility|ramp|friendly?,
    wheel chair access|accessible?, accessible, step free, no stairs|steps
- filter: { amenity: parking }
  phrases: free|easy|ample|valet|street? parking lot|garage|deck|spot|space|spaces?, valet service?,
    off street parking, on site parking, easy|place|somewhere to park, can|easily|i|we|you|to park, i|we|you can park, park my|our|the car
- filter: { amenity: kid_friendly }
  phrases:
    kid|kids|child|children|childrens|childs|family|families|toddler|toddlers friendly|oriented|menu|menus|meal|meals?,
    baby friendly, my|our|a baby, family style, kids|children eat free, play area|areas|room|place|ground, playground, playgrounds,
    playroom, playplace, high chair|chairs, highchair, highchairs, little ones
- filter: { amenity: dog_friendly }
  phrases: dog|dogs|pet|pets|puppy|pup friendly|allowed|welcome, my|our|the|a|your dog|puppy|pet, dogs, pets
- filter: { amenity: reservations }
  phrases: reservation, reservations, reserve, reserved, book, booking, bookings
- filter: { amenity: live_music }
  phrases:
    live music|band|bands|entertainment|musicians|piano, live jazz|blues|rock|country music|band?, band,
    bands, jazz music|band?
- filter: { amenity: alcohol }
  phrases: alcohol, booze, liquor license?, alcoholic drinks|beverages?, adult beverages, licensed,
    full|stocked|open bar, full service bar, with|has|have|and a bar,
    wine|beer|cocktail|drink|drinks list|lists|selection|selections|menu|cellar, beer|beers on tap,
    selection of fine? wine|wines|beer|beers

# Price
- filter: { maxPriceLevel: 1 }
  phrases: cheapest, dirt|super cheap, least expensive, lowest|least price|prices|priced|cost, dollar|value menu, a dollar|buck
- filter: { maxPriceLevel: 2 }
  phrases:
    cheap, cheaply, cheapish, inexpensive, inexpensively, affordable, affordably, economical, frugal,
    thrifty, bargain, bargains, budget|wallet friendly, budget, broke, reasonable, reasonably, moderate,
    moderately, midrange, midpriced, mid|middle|medium range|level,
    low|fair|fairly|decent|decently|average|mid|medium|modest|modestly|well|nicely|competitive|competitively price|prices|priced|pricing|cost,
    good|great|best|nice|right|amazing|excellent|ok|okay|wonderful|fantastic price|prices|priced|pricing,
    awesome|terrific|incredible|fine price|prices|priced|pricing, not so|too? bad price|prices,
    price|prices that? is|are good|low|fair|great|right|decent|ok, wont|doesnt|not|without break|breaking the bank,
    dont|doesnt|wont|not|without have|cost|spend|spending|pay too? much money?,
    dont|doesnt|wont|not|without cost|spend|spending|pay a lot|fortune, dont have a lot of money|cash,
    dont want to spend|pay too? much, dont want to spend|pay a lot|fortune, short|low|tight on cash|money,
    easy on the|my wallet|pocket
- filter: { minPriceLevel: 3 }
  phrases:
    expensive, pricey, pricy, costly, fancy, fanciest, upscale, up scale, upmarket, posh, luxury,
    luxurious, swanky, ritzy, splurge, fine dining, high|higher end|class|priced|price|prices,
    white tablecloth
- filter: { priceStep: -1 }
  phrases:
    cheaper, less expensive|pricey|fancy|costly, more affordable|reasonable, lower price|prices|priced|cost,
    too expensive|pricey|fancy|costly, costs|cost less
- filter: { priceStep: 1 }
  phrases: fancier, pricier, classier, more expensive|upscale|fancy
- filter: { isAnyPrice: true }
  phrases: any price, price|cost|money doesnt matter, price|cost|money does not matter,
    price|cost|money is no object|issue, dont care about the? price|cost|money, regardless of price|cost,
    forget about? the? price|cost, never mind the price|cost

# Rating. "Good" and "best" set nothing, because the score already favors a high rating.
- filter: { minRating: 4 }
  phrases: highly|high|highest|top|best|well rated|reviewed|ranked,
    high|highest|good|great|best|excellent|positive|rave|top rating|ratings|reviews|review
- filter: { minRating: 4.5 }
  phrases: better|higher rated|reviewed|rating|ratings|reviews

# Hours
- filter: { openNow: true }
  phrases:
    right? now, currently, at this hour|time, at the moment, this time of the? night|day, this early,
    this late, this late at night, still serving, not|isnt closed
- filter: { openLate: true }
  phrases:
    late, latenight, late night|nite, late at night, open|opened later|latest, open the latest,
    after hours, night owl|owls, middle of the night
- filter: { isAnyTime: true }
  phrases: open or not|closed, even if its|theyre? closed
# Almost every place that is open at 04:00 never closes.
- filter: { openLate: true, openAt: '04:00' }
  phrases:
    24 hour|hours|hr|hrs|h|7, 24hr, 24hrs, 24h, 24 by|x 7, twenty four hour|hours|seven, all night long?,
    all day and night, around|round the clock, overnight, never closes, always open, open all the time

# Distance
- filter: { isNear: true }
  phrases:
    near, close, close to, local, locally, around, around town, not|isnt|arent too|very|that|so? far,
    nearby, near by, closeby, close by, in town|area, short|reasonable drive|distance|ride,
    in|around|near the|this|my|our area|neighborhood|neighbourhood|vicinity|town|city,
    around the corner, down the street|road|block, this side|part of town
- filter: { isNear: true, isAtDiner: true }
  phrases: near|around me|us|here, close to me|us|here,
    near|around|by|from|of|to my|our|this? current? location|position
- filter: { isNear: true, radiusKm: 1 }
  phrases: walking distance, walkable, short|quick walk, can walk to
- filter: { isNear: true, sortBy: distance }
  phrases: closest, nearest, closer, nearer, too far, as close|near by? as possible, less far
