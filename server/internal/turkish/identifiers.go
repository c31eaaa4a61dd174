// Package turkish validates Turkish identifiers and folds Turkish text.
package turkish

// IsValidNationalID reports whether value is a TCKN: 11 digits, the last two of them check digits.
func IsValidNationalID(value string) bool {
	digits, ok := parseDigits(value, 11)
	if !ok || digits[0] == 0 {
		return false
	}
	oddSum := digits[0] + digits[2] + digits[4] + digits[6] + digits[8]
	evenSum := digits[1] + digits[3] + digits[5] + digits[7]
	tenthDigit := ((oddSum*7-evenSum)%10 + 10) % 10
	return digits[9] == tenthDigit && digits[10] == (oddSum+evenSum+tenthDigit)%10
}

// IsValidTaxNumber reports whether value is a VKN: 10 digits, the last of them a check digit.
func IsValidTaxNumber(value string) bool {
	digits, ok := parseDigits(value, 10)
	if !ok {
		return false
	}
	sum := 0
	for index, digit := range digits[:9] {
		shifted := (digit + 9 - index) % 10
		if shifted == 9 {
			sum += 9
		} else {
			sum += (shifted << (9 - index)) % 9
		}
	}
	return digits[9] == (10-sum%10)%10
}

// IsValidTaxID reports whether value is a person's TCKN or a company's VKN.
func IsValidTaxID(value string) bool {
	return IsValidNationalID(value) || IsValidTaxNumber(value)
}

func parseDigits(value string, length int) ([]int, bool) {
	if len(value) != length {
		return nil, false
	}
	digits := make([]int, length)
	for index, character := range value {
		if character < '0' || character > '9' {
			return nil, false
		}
		digits[index] = int(character - '0')
	}
	return digits, true
}
