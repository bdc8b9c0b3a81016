# The categories that places list, grouped by kind. Each key is an ID, and also a phrase that names
# the category. Case, accents, hyphens and plurals need no synonym.
#
# A search for a category finds its descendants, never its parents. In `synonyms`, "a|b" is either
# word and "a?" is an optional word. `isModifier` marks a food that only describes a food next to
# it, so that "chicken burrito" searches for burritos.

cuisine:
  african: {}
  east_african: { parents: african }
  west_african: { parents: african }
  north_african:
    parents: african
    synonyms: maghrebi, algerian, tunisian
  south_african: { parents: african }
  ethiopian: { parents: east african }
  eritrean: { parents: east african }
  somali: { parents: east african, synonyms: somalian }
  sudanese: { parents: african }
  kenyan: { parents: east african }
  nigerian: { parents: west african }
  ghanaian: { parents: west african }
  senegalese: { parents: west african }
  moroccan: { parents: north african }
  egyptian:
    parents: north african, middle eastern
  american:
    synonyms: americana, new american
  californian: { parents: american }
  southern: { parents: american }
  soul_food: { parents: southern }
  comfort_food:
    synonyms: home cooking, home cooked, home style, homestyle, country cooking, down home
  cajun: { parents: american, synonyms: creole }
  southwestern:
    parents: american
    synonyms: south western
  hawaiian: { synonyms: polynesian }
  canadian: {}
  australian: { synonyms: aussie }
  asian:
    synonyms: oriental, pan asian, east|southeast asian, asian fusion
  chinese:
    parents: asian
    synonyms: 中餐, 中国菜
  cantonese: { parents: chinese }
  sichuan:
    parents: chinese
    synonyms: szechuan, szechwan, sichuanese
  hunan: { parents: chinese, synonyms: hunanese }
  shanghainese: { parents: chinese }
  taiwanese: { parents: chinese }
  uyghur: { parents: asian, synonyms: uighur }
  mongolian: { parents: asian, synonyms: mongolian grill|bbq|barbecue|barbeque }
  japanese:
    parents: asian
    synonyms: 日本料理, 和食
  izakaya: { parents: japanese }
  hibachi:
    parents: japanese
    synonyms: teppanyaki, hibachi grill, japanese steakhouse, japanese steak house
  korean: { parents: asian, synonyms: 한식 }
  korean_barbecue:
    parents: korean
    synonyms: korean bbq|barbeque, kbbq
  thai: { parents: asian }
  vietnamese: { parents: asian, synonyms: viet }
  cambodian: { parents: asian, synonyms: khmer }
  lao: { parents: asian, synonyms: laotian }
  burmese: { parents: asian }
  malaysian: { parents: asian, synonyms: malay }
  singaporean: { parents: asian }
  indonesian: { parents: asian, synonyms: balinese }
  filipino:
    parents: asian
    synonyms: philippine, filipina, phillipino, pinoy
  south_asian: {}
  indian:
    parents: south asian
    synonyms: north|east indian, punjabi, rajasthani, gujarati, desi
  south_indian: { parents: indian }
  pakistani: { parents: south asian }
  bangladeshi: { parents: south asian, synonyms: bengali }
  sri_lankan: { parents: south asian }
  himalayan: { parents: south asian }
  nepalese:
    parents: himalayan
    synonyms: nepali, nepal
  tibetan: { parents: himalayan }
  bhutanese: { parents: himalayan }
  afghan:
    parents: middle eastern
    synonyms: afghani, afgan
  uzbek: { parents: central asian }
  tajik: { parents: central asian }
  central_asian: {}
  middle_eastern:
    synonyms: middle east, mideastern, arab, arabic, arabian, levantine
  lebanese:
    parents: middle eastern, mediterranean
  syrian: { parents: middle eastern }
  palestinian: { parents: middle eastern }
  israeli:
    parents: middle eastern, mediterranean
  iraqi: { parents: middle eastern }
  yemeni: { parents: middle eastern }
  kurdish: { parents: middle eastern }
  persian: { parents: middle eastern, synonyms: iranian }
  turkish:
    parents: middle eastern, mediterranean
  armenian: {}
  georgian: {}
  jewish: {}
  mediterranean: {}
  greek: { parents: mediterranean }
  cypriot: { parents: mediterranean }
  european: { synonyms: continental }
  italian:
    parents: european
    synonyms: trattoria, osteria, italiano, italiana, tuscan, sicilian, northern|southern italian
  french:
    parents: european
    synonyms: brasserie, alsatian, provencal, parisian
  spanish: { parents: european, synonyms: catalan }
  basque: { parents: spanish }
  portuguese: { parents: european }
  german:
    parents: european
    synonyms: bavarian, swabian
  austrian:
    parents: european
    synonyms: viennese, heuriger, buschenschank
  swiss: { parents: european }
  belgian: { parents: european }
  dutch: { parents: european }
  british:
    parents: european
    synonyms: english, scottish, welsh
  irish: { parents: european }
  scandinavian: { parents: european, synonyms: nordic }
  swedish: { parents: scandinavian }
  danish: { parents: scandinavian }
  norwegian: { parents: scandinavian }
  finnish: { parents: scandinavian }
  icelandic: { parents: scandinavian }
  eastern_european: { parents: european, synonyms: east european }
  polish: { parents: eastern european }
  russian: { parents: eastern european }
  ukrainian: { parents: eastern european }
  czech: { parents: eastern european }
  slovak: { parents: eastern european }
  lithuanian: { parents: eastern european }
  hungarian: { parents: eastern european }
  romanian: { parents: eastern european }
  balkan: { parents: eastern european }
  bulgarian: { parents: balkan }
  croatian: { parents: balkan }
  serbian: { parents: balkan }
  bosnian: { parents: balkan }
  slovenian: { parents: balkan }
  albanian: { parents: balkan }
  latin_american:
    synonyms: latin, latino, latin america, hispanic
  mexican:
    parents: latin american
    synonyms: mexicana, mexicano, oaxacan, mex
  tex_mex: { parents: mexican, synonyms: texmex }
  central_american: { parents: latin american }
  salvadoran:
    parents: central american
    synonyms: el? salvadorian, salvadorean, el salvadoran, pupuseria
  guatemalan: { parents: central american }
  nicaraguan: { parents: central american }
  costa_rican: { parents: central american }
  panamanian: { parents: central american }
  honduran: { parents: central american }
  south_american: { parents: latin american }
  peruvian: { parents: south american }
  brazilian:
    parents: south american
    synonyms: churrascaria, rodizio
  argentinian:
    parents: south american
    synonyms: argentine, argentinean
  colombian: { parents: south american, synonyms: columbian }
  venezuelan: { parents: south american }
  ecuadorian:
    parents: south american
    synonyms: ecuadorean, equatorian
  chilean: { parents: south american }
  bolivian: { parents: south american }
  uruguayan: { parents: south american }
  surinamese: { parents: south american }
  caribbean:
    synonyms: west indian, carribean
  jamaican: { parents: caribbean }
  haitian: { parents: caribbean }
  trinidadian: { parents: caribbean }
  guyanese: { parents: caribbean }
  cuban:
    parents: caribbean, latin american
  dominican:
    parents: caribbean, latin american
  puerto_rican:
    parents: caribbean, latin american
  fusion: {}
  healthy:
    synonyms: health food, healthiest, healthier, health conscious

specialty:
  pizza:
    synonyms: pizzeria, pizzaria, pizza pie, pinsa, пицца, ピザ, 披萨
  pasta: { parents: italian }
  burger:
    synonyms: hamburger, cheeseburger, cheese burger, smashburger
  hot_dog:
    synonyms: hotdog, frankfurter
  sausage:
    isModifier: true
    synonyms: bratwurst, brat, wurst, currywurst, kielbasa
  fries:
    synonyms: french fries, friture, frites
  sandwich: {}
  wrap: { isModifier: true, parents: sandwich }
  chicken: { isModifier: true, synonyms: pollo }
  fried_chicken: { parents: chicken }
  wings: { parents: chicken, synonyms: chicken|buffalo|hot wings }
  steak:
    isModifier: true
    synonyms: steakhouse, steak house, chophouse, chop house
  barbecue:
    synonyms: bbq, barbeque, bar b q|que|cue, b b q, smokehouse
  seafood:
    isModifier: true
    synonyms: sea food, fish, shellfish, mariscos
  oyster: { parents: seafood, synonyms: raw bar }
  fish_and_chips: { parents: seafood, synonyms: fish n chips }
  sushi:
    parents: japanese
    synonyms: omakase, 寿司, すし, суши
  poke: { parents: hawaiian, synonyms: poke bowl }
  noodle: {}
  ramen:
    parents: japanese, noodle
    synonyms: ramen noodle, ラーメン, 拉面
  udon:
    parents: japanese, noodle
    synonyms: udon noodle
  soba:
    parents: japanese, noodle
    synonyms: soba noodle
  pho:
    parents: vietnamese, noodle
  dumpling:
    synonyms: potsticker, pot sticker
  dim_sum:
    parents: chinese
    synonyms: dimsum, yum cha
  hot_pot:
    parents: asian
    synonyms: hotpot, shabu shabu?
  curry: {}
  taco: { parents: mexican, synonyms: taqueria }
  burrito: { parents: mexican }
  french_tacos: {}
  empanada: {}
  arepa: {}
  tapas:
    synonyms: small plates, pintxos
  kebab:
    synonyms: shish? kebab|kabob|kabab|kebob|kebap, doner kebab?, doener, donair
  shawarma:
    parents: middle eastern
    synonyms: shwarma, schwarma, schawarma
  falafel: { parents: middle eastern, synonyms: felafel }
  gyro: {}
  fondue: {}
  soup: { isModifier: true }
  salad: { parents: healthy }
  bowl: { isModifier: true, synonyms: grain|rice|buddha bowl }
  acai: { parents: healthy, synonyms: acai bowl }
  breakfast: { isModifier: true }
  brunch: { parents: breakfast }
  pancake:
    parents: breakfast
    synonyms: flapjack, hotcake, hot cake
  waffle: { parents: breakfast, synonyms: belgian waffle }
  crepe:
    synonyms: creperie, galette, savory pancakes
  bagel:
    parents: breakfast, bakery
  bakery:
    synonyms: bakeshop, bake shop, baked goods, bakehouse, boulangerie, panaderia, backerei
  pastry:
    parents: bakery
    synonyms: patisserie, pasticceria, konditorei
  donut: { synonyms: doughnut }
  pretzel: {}
  dessert:
    isModifier: true
    synonyms: sweets, sweet tooth|treat, confectionery
  cake: { parents: dessert }
  cupcake: { parents: cake, synonyms: cup cake }
  cookie: { parents: dessert }
  pie: {}
  chocolate: { isModifier: true, parents: dessert, synonyms: chocolatier }
  candy: { parents: dessert }
  ice_cream:
    parents: dessert
    synonyms: icecream, creamery, eiscafe
  gelato: { parents: ice cream, synonyms: gelateria }
  frozen_yogurt:
    parents: dessert
    synonyms: froyo, fro yo, frozen yoghurt
  coffee:
    parents: cafe
    synonyms: coffee shop|house, coffeeshop, coffeehouse, kaffee, 咖啡, コーヒー, кофе
  tea:
    parents: cafe
    synonyms: teahouse, tearoom, tea house|room
  bubble_tea:
    parents: tea
    synonyms: boba tea?, milk|pearl tea
  juice: { synonyms: juicery }
  smoothie: {}
  snack:
    isModifier: true
    synonyms: snackbar, munchies

venue:
  cafe: { synonyms: caffe }
  diner:
    parents: american, breakfast
    synonyms: luncheonette, greasy spoon
  deli: { parents: sandwich, synonyms: delicatessen }
  bistro: {}
  grill: { synonyms: grille }
  bar_and_grill:
    parents: bar, grill
    synonyms: bar and|n? grill|grille, grill|grille and bar
  gastropub:
    parents: pub
    synonyms: gastro pub, pub food|grub, bar food
  buffet:
    synonyms: all you can eat buffet?, smorgasbord
  fast_food:
    synonyms: fastfood, junk food
  food_truck: { synonyms: food cart|stand }
  street_food: {}
  food_court: { synonyms: food hall }
  cafeteria: { synonyms: canteen }

bar:
  bar:
    synonyms: saloon, drinks, nightcap, watering hole
  pub:
    parents: bar
    synonyms: tavern, public house, alehouse, ale house
  irish_pub: { parents: pub, synonyms: irish bar }
  sports_bar: { parents: bar, synonyms: sports pub }
  dive_bar: { parents: bar }
  brewery:
    parents: bar
    synonyms: microbrewery, micro brewery, brewpub, brew pub|house, brewhouse, brewing, taproom, tap room
  beer_garden: { parents: bar, synonyms: biergarten }
  lounge: {}
  nightclub: { synonyms: night club }
  wine_bar:
    parents: bar, wine
    synonyms: winery, enoteca
  cocktail_bar:
    parents: bar, cocktail
    synonyms: cocktail lounge, speakeasy

alcohol:
  beer:
    synonyms: craft|draft|draught beer, microbrew
  wine: { synonyms: red|white wine }
  cocktail: { synonyms: mixed drink }
