package statement

import (
	"cmp"
	"slices"

	"github.com/samber/lo"
)

// balanceComparison counts the movements whose balance is not the previous balance plus the amount.
type balanceComparison struct {
	gapCount int
	// oppositeSignCount counts the gaps that the opposite sign of the amount would close.
	oppositeSignCount int
}

func compareBalances(movements []Movement) balanceComparison {
	var comparison balanceComparison
	for index := 1; index < len(movements); index++ {
		previous, current := movements[index-1], movements[index]
		if previous.BalanceAfter == nil || current.BalanceAfter == nil {
			continue
		}
		change := current.BalanceAfter.Sub(*previous.BalanceAfter)
		if change.Equal(current.Amount) {
			continue
		}
		comparison.gapCount++
		if change.Equal(current.Amount.Neg()) {
			comparison.oppositeSignCount++
		}
	}
	return comparison
}

// ContradictsBalances reports whether the balances of movements, oldest first, add up only if some
// amounts have the opposite sign. Storing them would show payments as income.
func ContradictsBalances(movements []Movement) bool {
	comparison := compareBalances(movements)
	return comparison.gapCount > 0 && comparison.gapCount == comparison.oppositeSignCount
}

// sortOldestFirst sorts by date. Within a day it keeps or reverses the file's order, deciding by the
// balances, then by the order of the dates, then by the times.
func sortOldestFirst(movements []Movement, hasDescendingTimes bool) {
	dateOrder := movements[0].Date.Compare(movements[len(movements)-1].Date)
	reversed := slices.Clone(movements)
	slices.Reverse(reversed)
	sortByDate(movements)
	sortByDate(reversed)

	order := cmp.Or(cmp.Compare(compareBalances(movements).gapCount, compareBalances(reversed).gapCount), dateOrder)
	if order > 0 || order == 0 && hasDescendingTimes {
		copy(movements, reversed)
	}
}

// sortByDate is a stable sort in linear time for the few thousand days that a statement can span.
func sortByDate(movements []Movement) {
	days := lo.PartitionBy(movements, func(movement Movement) int64 { return movement.Date.Unix() })
	slices.SortFunc(days, func(left, right []Movement) int { return left[0].Date.Compare(right[0].Date) })
	for _, day := range days {
		movements = movements[copy(movements, day):]
	}
}
