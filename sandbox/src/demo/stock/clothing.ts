// title | dollars | condition | brand | size | drawing | colour | second colour | weave | print | description
export const CLOTHING = `
Navy State hoodie | 24 | like_new | Champion | M | hoodie | #1f3158 | #f2c14e | | STATE | Heavy fleece from the campus store. Worn a few times before I got a second one as a gift.
Denim trucker jacket | 38 | good | Levi's | M | trucker | #4d76a3 | #e0b26a | twill | | Medium wash, nicely broken in. All buttons there, with room for a hoodie underneath.
Orange and black puffer jacket | 85 | good | The North Face | L | puffer | #e2692c | #26282c | | | Warm enough for the walk to an 8 a.m. lab. Zip runs smoothly and there are no tears.
Cream cable-knit sweater | 22 | like_new | J.Crew | S | sweater | #eadfc6 | #eadfc6 | knit | | Soft cotton that does not itch. Always washed cold and dried flat.
White and green sneakers | 35 | good | Adidas | 9 | sneakers | #f3f1ec | #2e7d54 | | | Cleaned, with new laces. Slight creasing at the toe and plenty of tread left.
Red plaid flannel shirt | 14 | good | L.L.Bean | L | shirt | #b5352f | #1e1e26 | plaid | | Thick brushed cotton. Works as a shirt or a light jacket.
Straight-leg blue jeans | 20 | good | Levi's | 32x32 | trousers | #41648f | #e0b26a | twill | | Classic straight fit with no stretch. Hems are original and not frayed.
Yellow rain jacket | 28 | like_new | Columbia | M | raincoat | #f0bf32 | #f0bf32 | | | Fully waterproof with taped seams. Packs down into its own pocket.
Green polka-dot midi dress | 18 | like_new | Old Navy | S | dress | #2f6b52 | #f5f0e1 | dots | | Worn once, to a wedding. It has pockets and adjustable straps.
Brown leather boots | 55 | good | Timberland | 10 | boots | #8d5a2f | #e6c88f | | | Conditioned last month. They kept my feet dry through a whole winter here.
Navy interview blazer | 42 | like_new | Banana Republic | 40R | blazer | #232f4d | #f3f1ec | | | Two career fairs and one offer. Dry-cleaned and ready for yours.
Mustard pom-pom beanie | 7 | new | Uniqlo | One size | beanie | #d9a327 | #f3ead6 | | | A gift that is not my color. Never worn, fleece band inside.
Sage snap fleece pullover | 45 | good | Patagonia | M | fleece | #8aa88f | #3c4a6b | | | The one everybody has, because it works. Light pilling at the cuffs.
Forest green backpack | 26 | good | JanSport | One size | backpack | #2f5a45 | #b07d48 | | | Suede bottom and a sleeve that fits a 15-inch laptop. All zips work.
Camel wool coat | 60 | like_new | Zara | M | coat | #bf9560 | #4a3524 | | | Double-breasted, fully lined and knee length. Too warm for where I am moving.
Blue striped tee | 8 | good | Gap | M | tee | #f4f1e8 | #2c4a7c | stripes | | Soft midweight cotton in a relaxed fit. No stains or stretching.
Maroon State crewneck | 18 | good | Champion | L | sweater | #74212f | #f3ead6 | | STATE | Last year's homecoming design. The print has not cracked.
Green plaid pleated skirt | 13 | like_new | H&M | 6 | skirt | #2d5a48 | #16223f | plaid | | Sits at the waist, with a side zip. The pleats are still sharp.
Gray joggers | 15 | good | Nike | M | joggers | #9b9fa6 | #9b9fa6 | | | Fleece lined with deep pockets. Washed and folded.
Red State baseball cap | 9 | like_new | New Era | One size | cap | #b02e2e | #ffffff | | S | Worn to two games. Adjustable strap at the back.
Light blue oxford shirt | 12 | good | Uniqlo | M | shirt | #aac6e4 | #aac6e4 | | | Slim fit with a button-down collar. Good for presentations.
Tan plaid scarf | 10 | new | H&M | One size | scarf | #cfa972 | #7a2a2a | plaid | | Long, soft and still has its tag.
Lavender hoodie | 16 | good | H&M | S | hoodie | #b6a3d6 | #ffffff | | | Oversized fit, so it wears like a medium. Very soft inside.
Black high-waist jeans | 25 | like_new | Madewell | 27 | trousers | #2b2c31 | #6d6f76 | twill | | No fading. A size too small for me and past the return window.
Teal puffer jacket | 40 | good | Uniqlo | S | puffer | #2a7f86 | #2a7f86 | | | Light down that stuffs into a backpack. Freshly washed.
Black State Run Club tee | 6 | new | Gildan | L | tee | #26282c | #57d3c2 | | RUN CLUB | A spare from the club order, never worn.
Khaki chinos | 14 | good | Dockers | 34x30 | trousers | #c4ab7f | #9c855c | | | Flat front with a little stretch. Fine for an internship.
Blue running shoes | 32 | fair | Brooks | 8.5 | sneakers | #3566b0 | #f28f3b | | | About 150 miles on them. Still good for the gym.
Rust knit sweater | 17 | good | Madewell | M | sweater | #b5562f | #b5562f | knit | | Chunky wool blend with a boxy cut. One tiny pull inside the hem.
Little black dress | 24 | like_new | Zara | M | dress | #222328 | #222328 | | | Worn to one formal. Midi length with a full skirt.
Olive corduroy jacket | 30 | good | Urban Outfitters | L | trucker | #6b6d3c | #4b4d28 | | | Unlined and good for spring or fall. Two chest pockets.
Black combat boots | 62 | good | Dr. Martens | 7 | boots | #2c2b2e | #e3bd3a | | | Already broken in, which is the hard part. Light scuffs on the toes.
Pink backpack | 19 | like_new | Herschel | One size | backpack | #dfa3a6 | #8a5a3a | | | Used for one semester. Clean lining and a padded laptop sleeve.
Green State hoodie | 20 | good | Champion | XL | hoodie | #27573f | #f3ead6 | | STATE | Roomy and warm, with both drawstrings still in place.
Coral sundress | 12 | good | Gap | L | dress | #e5806b | #e5806b | | | Light cotton, lined, and it goes in the washing machine.
Burgundy knit scarf | 5 | good | Old Navy | One size | scarf | #7a2536 | #7a2536 | knit | | Chunky and long enough to wrap twice.
Charcoal wool coat | 52 | good | J.Crew | L | coat | #4b4e55 | #1e1e22 | twill | | Fits over a suit. The lining is intact and it was cleaned last month.
`;

export const TRADED_CLOTHING = `
Gray State hoodie | 18 | good | Champion | M | hoodie | #a3a7ad | #74212f | | STATE | Campus store hoodie with a soft fleece lining.
Plain white tee | 5 | good | Uniqlo | M | tee | #f4f2ed | #f4f2ed | | | Plain heavy cotton with no marks.
Green flannel shirt | 12 | good | Eddie Bauer | M | shirt | #2f6148 | #16223f | plaid | | Warm, soft and has all its buttons.
Light-wash jeans | 16 | good | Gap | 31x30 | trousers | #8fb0d1 | #e0b26a | twill | | Straight leg with very little wear.
Navy beanie | 5 | like_new | Carhartt | One size | beanie | #24345a | #24345a | | | Thick rib knit, worn twice.
Red rain jacket | 22 | good | Columbia | M | raincoat | #c23b32 | #c23b32 | | | Keeps the rain out and packs small.
Black joggers | 12 | good | Adidas | M | joggers | #2b2c31 | #2b2c31 | | | Tapered fit with zip pockets.
Red canvas sneakers | 18 | fair | Vans | 9 | sneakers | #b5352f | #f3f1ec | | | Scuffed, but the soles are solid.
Gray wool scarf | 8 | like_new | Gap | One size | scarf | #8f949c | #8f949c | knit | | Long enough to wrap twice.
Charcoal blazer | 30 | good | H&M | 38R | blazer | #45484f | #cfe0f2 | | | Slim cut and recently cleaned.
Blue backpack | 15 | good | JanSport | One size | backpack | #35629c | #2b2c31 | | | Roomy, and every zip works.
Navy fleece pullover | 28 | good | Patagonia | M | fleece | #2a3a5e | #c9553d | | | A warm layer with a snap neck.
Green State cap | 7 | good | New Era | One size | cap | #2f5a45 | #f2c14e | | S | Adjustable, with a curved brim.
Red striped sweater | 14 | good | Gap | M | sweater | #f0e9da | #b5352f | stripes | | Cotton knit in a regular fit.
Black puffer jacket | 48 | good | Uniqlo | M | puffer | #303238 | #303238 | | | Light, warm and recently washed.
Homecoming tee | 4 | good | Gildan | M | tee | #74212f | #f2c14e | | HOMECOMING | From the parade, worn once or twice.
White dress shirt | 10 | like_new | Uniqlo | M | shirt | #f4f4f2 | #f4f4f2 | | | Non-iron, and worn to one interview.
Tan work boots | 35 | fair | Timberland | 9 | boots | #c4924e | #6b4423 | | | Marked, but still waterproof.
`;
