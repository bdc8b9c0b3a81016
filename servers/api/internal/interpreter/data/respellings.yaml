# Each key replaces its phrases before parsing: what speech recognizers hear for it, and typos that
# are too short or too far off for the one-letter correction. A phrase that replaces itself is
# protected from a shorter one.
acai bowl: asahi|assai bowl
appetizers: apps
bagels: beagles
banh mi: ban|bon|bun me, bon mi, banh me
biryani: beer yanni, brianni
black tie: black tie
breakfast: break fast, brekkie
burger: berger, burgar
casual: causal
celiac: silly yak
cheap: cheep
closest: closet, closets, clostest, cloest
coffee: coffe, cofee
dessert: desert, something|anything sweet
desserts: deserts
dim sum: dim some|sun
drinks: a drink
falafel: fall awful, full awful
fried chicken: friend chicken
gluten: glutton, glutin, gluton
gnocchi: nyoki, gnocci
gyro place: euro|hero place
gyros: yeeros, giros
halal food: hello|hollow food
halal: hallal
mussels: muscles
naan: non|nan bread
nearby: nearbye, neaby, nerby
nearest: nearst, neares
pad thai: pad tie|tai|ty, pat thai
pho: faux, foe, fuh
pizza: piza, pizzza, peetza
poke bowl: pokey|poker|poki bowl, pokeball
quesadilla: case a|of dia|dilla, kesadilla
quiche: keesh
ramen: raman, rahmen, roman|raymond noodles
steak: stake
steakhouse: stakehouse
suit and tie: suit and tie
sushi: sue she, suchi, shushi, susi
thai food: tie|tai|thigh|ty|tye food|cuisine
thai place: tie|tai|thigh|ty|tye place|places
thai restaurant: tie|tai|thigh|ty|tye restaurant|restaurants
thai takeout: tie|tai|thigh|ty|tye takeout
vegan food: vegas|begin food
wifi: why fi|fly
within: with in
