// title | dollars | condition | dimensions | drawing | colour | second colour | description
export const FURNITURE = `
Green velvet loveseat | 140 | good | 58 x 32 x 33 in | sofa | #3b6e58 | #e3b04b | Seats two, or one lying down. From a home with no pets. The legs unscrew for the stairs.
Oak desk with two drawers | 50 | good | 47 x 24 x 30 in | desk | #cfa06a | #2f3136 | Room for a laptop and a monitor. Steel legs, no wobble, one faint mug ring.
Mustard armchair | 65 | like_new | 30 x 31 x 36 in | armchair | #d9a233 | #f1ece2 | My reading chair, and the cushion comes with it. The new room is too small.
Mint retro mini fridge | 70 | good | 19 x 21 x 34 in | fridge | #9fd3c0 | #eef0f0 | Quiet, with a separate freezer that really freezes. Defrosted and wiped out.
White four-shelf bookcase | 25 | good | 24 x 11 x 48 in | bookcase | #f1eee7 | #f1eee7 | The shelves adjust and none of them sag. Books not included.
Black mesh office chair | 45 | good | 25 x 25 x 41 in | office-chair | #44474e | #44474e | Height and tilt both work. Far better for your back than the dorm chair.
Tripod floor lamp | 22 | like_new | 18 x 18 x 60 in | floor-lamp | #f5e9cf | #9a6b3f | Linen shade on wooden legs. Comes with a warm LED bulb.
Gray futon sofa bed | 90 | good | 66 x 33 x 30 in | futon | #7e848d | #d9774e | Folds flat in seconds for visitors. You will need a friend and a hatchback.
Walnut three-drawer dresser | 60 | good | 31 x 18 x 32 in | dresser | #8a5c3a | #dcb86a | Deep drawers that slide well, with brass pulls. A small chip at the back.
Teal rolling cart | 16 | like_new | 17 x 13 x 31 in | cart | #3f9c9a | #3f9c9a | Three metal tiers on smooth wheels. It has been a pantry and a nightstand.
Orange bean bag chair | 20 | good | 36 x 36 x 28 in | beanbag | #dd7a3a | #dd7a3a | Refilled in the fall. The cover zips off and has just been washed.
Arched full-length mirror | 30 | like_new | 20 x 2 x 62 in | mirror | #c9a25a | #c9a25a | A thin gold frame with its own stand, so no holes in the wall.
Pine coffee table | 28 | fair | 39 x 20 x 17 in | table | #d9b27c | #b98f58 | Solid wood with a lower shelf. A few scratches that would sand out.
Red desk lamp | 10 | good | 7 x 14 x 20 in | desk-lamp | #c43d32 | #c43d32 | The arm stays where you put it. Bulb included.
White cube organizer with blue bins | 24 | good | 30 x 15 x 30 in | cubes | #f1eee7 | #4b6d99 | Four cubes and two fabric bins. Fits under a lofted bed.
Sage green nightstand | 18 | good | 16 x 15 x 22 in | nightstand | #93ab94 | #dcb86a | Two drawers, painted last summer. Light enough to carry across campus.
Pair of wooden bar stools | 32 | good | 14 x 14 x 29 in | stools | #c08f58 | #2f3136 | Counter height with steel legs. The price is for both.
Navy two-seat sofa | 120 | fair | 62 x 34 x 33 in | sofa | #34486e | #e8ddc7 | Very comfortable, and faded on one arm. Ground floor, so an easy pick-up.
White desk with drawers | 40 | like_new | 41 x 20 x 30 in | desk | #f1eee7 | #bd9462 | Assembled in August and hardly used, since I live in the library.
Round oak side table | 15 | good | 20 x 20 x 21 in | round-table | #d3a870 | #a87c48 | Sturdy on three legs. The right height beside a couch.
Black clothes rack | 14 | good | 43 x 18 x 60 in | clothes-rack | #2f3136 | #2f3136 | Doubles a dorm closet and comes apart without tools. Clothes not included.
Pink storage ottoman | 17 | new | 30 x 15 x 16 in | ottoman | #d9a0a0 | #d9a0a0 | Ordered two by mistake. The lid lifts off and it holds a spare duvet.
Blue spindle-back chair | 12 | fair | 17 x 19 x 35 in | chair | #4a77a3 | #4a77a3 | Solid wood with tight joints. The paint is worn at the edges.
Black mini fridge with freezer | 55 | good | 18 x 19 x 33 in | fridge | #34363b | #b9bec4 | Within the residence hall size limit. Clean and cold.
Oak bookcase | 35 | like_new | 26 x 12 x 52 in | bookcase | #c79a62 | #c79a62 | Four deep shelves that take heavy textbooks. Wall strap included.
Blush accent chair | 58 | good | 28 x 30 x 34 in | armchair | #dba99c | #4f7261 | Soft velvet on wooden legs. No stains, from a smoke-free apartment.
White three-drawer dresser | 38 | good | 28 x 16 x 30 in | dresser | #f1eee7 | #2f3136 | Fits inside a standard dorm closet. I can help carry it down.
Blue swivel desk chair | 28 | fair | 24 x 24 x 38 in | office-chair | #3f6fae | #3f6fae | Rolls and adjusts well. The armrests are scuffed.
Walnut coffee table | 44 | like_new | 42 x 21 x 17 in | table | #7d5234 | #2f3136 | Walnut top on a black steel frame. We always used coasters.
Terracotta futon | 75 | like_new | 66 x 33 x 30 in | futon | #bd6a4a | #f1ece2 | Slept on twice, by my sister. The back clicks into three positions.
Yellow desk lamp | 5 | fair | 7 x 14 x 20 in | desk-lamp | #e3b32f | #e3b32f | A dent in the base, but it works perfectly. Takes a standard bulb.
Navy bean bag | 25 | like_new | 38 x 38 x 30 in | beanbag | #34486e | #34486e | Foam filled, so it keeps its shape. The best seat for movie night.
`;

export const TRADED_FURNITURE = `
Black desk lamp | 8 | good | 7 x 14 x 20 in | desk-lamp | #34363b | #34363b | Adjustable arm, with a bulb.
White nightstand | 14 | good | 16 x 15 x 22 in | nightstand | #f1eee7 | #2f3136 | Two drawers that slide well.
Gray bean bag | 15 | fair | 34 x 34 x 26 in | beanbag | #858a92 | #858a92 | A little flat, but clean.
Walnut desk | 45 | good | 44 x 22 x 30 in | desk | #8a5c3a | #2f3136 | Two drawers and steel legs.
White rolling cart | 12 | good | 17 x 13 x 31 in | cart | #eceae4 | #eceae4 | Three tiers on smooth wheels.
Black floor mirror | 18 | good | 18 x 2 x 58 in | mirror | #2f3136 | #2f3136 | Stands on its own, with no chips.
Oak kitchen chair | 10 | good | 17 x 19 x 35 in | chair | #c79a62 | #c79a62 | Solid and does not creak.
Red mini fridge | 50 | good | 18 x 19 x 33 in | fridge | #bd3a32 | #eef0f0 | Defrosted and ready to go.
Black bookcase | 20 | good | 24 x 11 x 48 in | bookcase | #46484e | #46484e | Four adjustable shelves.
Floor lamp with white shade | 14 | good | 16 x 16 x 58 in | floor-lamp | #f8f3e6 | #2f3136 | Foot switch and a warm bulb.
Blue futon | 70 | fair | 66 x 33 x 30 in | futon | #476a96 | #e8ddc7 | Folds flat for guests.
White side table | 9 | good | 18 x 18 x 20 in | round-table | #f1eee7 | #bd9462 | Small, light and steady.
Gray storage ottoman | 12 | good | 30 x 15 x 16 in | ottoman | #858a92 | #858a92 | The lid lifts off for storage.
Oak cube shelf | 20 | good | 30 x 15 x 30 in | cubes | #cfa06a | #e8ddc7 | Four cubes with two bins.
Green desk chair | 25 | good | 24 x 24 x 38 in | office-chair | #4f7d62 | #4f7d62 | Swivels, rolls and adjusts.
White clothes rack | 10 | good | 43 x 18 x 60 in | clothes-rack | #f4f2ed | #f4f2ed | Comes apart without tools.
Small black coffee table | 16 | fair | 35 x 19 x 17 in | table | #46484e | #2f3136 | Scratched on top, but sturdy.
Two red stools | 18 | good | 14 x 14 x 29 in | stools | #bd3a32 | #b9bec4 | Counter height, sold as a pair.
`;
