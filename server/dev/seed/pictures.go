package seed

import "image"

const (
	white    = 0xFFFFFF
	charcoal = 0x22302C
	sky      = 0xBFE3F5
	gold     = 0xF6C344
	darkGold = 0xD99E1E
	coral    = 0xF4845F
	blue     = 0x3A7CC3
	violet   = 0x8268CF
	grass    = 0x5DB56B
	foliage  = 0x35855A
	wood     = 0x8A5A3B
)

var brightColors = []uint32{coral, gold, violet, blue}

func drawSoccerField() image.Image {
	c := newCanvas(sky)
	c.fillCircle(gold, point{1020, 140}, 70)
	drawCloud(c, point{220, 130})
	for index := range 11 {
		c.fillCircle(foliage, point{float64(index * 120), 410}, float64(80+index*37%45))
	}
	for index := range 6 {
		c.fillRectangle([]uint32{grass, 0x52A860}[index%2], 0, float64(420+index*80), pictureWidth, 80)
	}
	for offset := 0.0; offset <= 520; offset += 26 {
		c.fillRectangle(0xE4F1EA, 340+offset, 300, 2, 220)
		c.fillRectangle(0xE4F1EA, 340, 300+offset*220/520, 520, 2)
	}
	c.fillRectangle(white, 330, 290, 540, 14)
	c.fillRectangle(white, 330, 290, 14, 236)
	c.fillRectangle(white, 856, 290, 14, 236)
	c.fillRectangle(white, 0, 520, pictureWidth, 7)
	drawBall(c, point{760, 710}, 105)
	return c.RGBA
}

func drawBall(c canvas, center point, radius float64) {
	c.fillCircle(foliage, point{center.x + 12, center.y + 14}, radius)
	c.fillCircle(white, center, radius)
	c.fillPolygon(charcoal, listRingPoints(center, radius*0.32, 5)...)
	for _, patch := range listRingPoints(center, radius*0.74, 5) {
		c.fillPolygon(charcoal, listRingPoints(patch, radius*0.22, 5)...)
	}
}

func drawCloud(c canvas, center point) {
	c.fillCircle(white, center, 58)
	c.fillCircle(white, point{center.x - 70, center.y + 20}, 38)
	c.fillCircle(white, point{center.x + 70, center.y + 20}, 38)
	c.fillRectangle(white, center.x-70, center.y+20, 140, 38)
}

func drawTrophy() image.Image {
	const background = 0x0B6B5B
	c := newCanvas(background)
	for index := range 70 {
		c.fillCircle(brightColors[index%len(brightColors)], point{float64(20 + index*433%1160), float64(20 + index*index*97%860)}, float64(6+index%7))
	}
	for _, handle := range []point{{420, 330}, {780, 330}} {
		c.fillCircle(darkGold, handle, 90)
		c.fillCircle(background, handle, 60)
	}
	c.fillRectangle(darkGold, 570, 520, 60, 140)
	c.fillCircle(gold, point{600, 380}, 170)
	c.fillRectangle(gold, 430, 200, 340, 180)
	c.fillRectangle(darkGold, 410, 180, 380, 30)
	c.fillPolygon(white, listRingPoints(point{600, 360}, 60, 5)...)
	c.fillRectangle(wood, 460, 650, 280, 100)
	c.fillRectangle(gold, 530, 680, 140, 40)
	return c.RGBA
}

func drawMural() image.Image {
	const paper = 0xFFF6E3
	c := newCanvas(paper)
	for index, rgb := range []uint32{coral, gold, grass, blue, violet, paper} {
		c.fillCircle(rgb, point{600, 760}, float64(580-index*42))
	}
	drawCloud(c, point{190, 150})
	drawCloud(c, point{1020, 190})
	c.fillRectangle(grass, 0, 750, pictureWidth, 150)
	for index := range 4 {
		center := point{float64(375 + index*150), float64(650 - index*83%130)}
		c.fillRectangle(foliage, center.x-6, center.y, 12, 810-center.y)
		for _, petal := range listRingPoints(center, 36, 6) {
			c.fillCircle(brightColors[index], petal, 24)
		}
		c.fillCircle(wood, center, 21)
	}
	return c.RGBA
}

func drawDerbyCars() image.Image {
	c := newCanvas(0xE9CFA3)
	for lane, rgb := range []uint32{coral, blue, violet} {
		x, y := float64(140+lane*370%480), float64(230+lane*290)
		c.fillRectangle(wood, 0, y+42, pictureWidth, 14)
		c.fillPolygon(rgb, point{x, y}, point{x, y - 120}, point{x + 130, y - 110}, point{x + 460, y - 24}, point{x + 460, y})
		c.fillCircle(white, point{x + 170, y - 52}, 26)
		for _, wheel := range []point{{x + 80, y}, {x + 370, y}} {
			c.fillCircle(charcoal, wheel, 42)
			c.fillCircle(gold, wheel, 14)
		}
	}
	for index := range 36 {
		row, column := index/2, index%2
		c.fillRectangle([]uint32{charcoal, white}[(row+column)%2], float64(1060+column*50), float64(row*50), 50, 50)
	}
	return c.RGBA
}
