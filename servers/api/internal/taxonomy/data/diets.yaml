# The words that state a diet, in a request or in a place's name or cuisine.
vegan: vegan, veganes, veganer, vegano, vegana, plant based
vegetarian: vegetarian, vegetarisch, vegetariano, vegetariana, vegetarien, pure veg, meatless, meat free, 素食
gluten_free: gluten free, glutenfree, glutenfrei, sans|sin gluten, senza glutine
halal: halal, halaal, helal, zabiha
kosher: glatt? kosher, koscher, casher
dairy_free: dairy|lactose|milk free, non dairy, nondairy
