package bank

import (
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/statement"
	"miyar.app/server/internal/turkish"
)

// matchKey groups the movements that one matching pass compares.
type matchKey struct {
	unixDate                               int64
	amount, balance, description, sourceID string
}

// matchPasses go from the strongest evidence to the weakest, so that a movement is paired with its
// exact copy before a similar one can take it. The later passes pair the same movement as the feed
// and different exports describe it.
var matchPasses = []func(statement.Movement) matchKey{
	func(m statement.Movement) matchKey {
		if m.FeedID != "" {
			return matchKey{sourceID: m.FeedID}
		}
		return matchKey{m.Date.Unix(), m.Amount.String(), formatBalance(m), m.Description, m.Reference}
	},
	func(m statement.Movement) matchKey {
		return matchKey{unixDate: m.Date.Unix(), amount: m.Amount.String(), balance: formatBalance(m)}
	},
	func(m statement.Movement) matchKey {
		return matchKey{unixDate: m.Date.Unix(), amount: m.Amount.String(), description: turkish.FoldText(m.Description)}
	},
}

// removeDuplicates returns the incoming movements that are not stored yet. A stored movement
// accounts for at most one incoming movement, so two identical transfers both stay.
func removeDuplicates(incoming, stored []statement.Movement) []statement.Movement {
	for _, getKey := range matchPasses {
		if len(incoming) == 0 || len(stored) == 0 {
			break
		}
		incoming, stored = removePairs(incoming, stored, getKey)
	}
	return incoming
}

func removePairs(incoming, stored []statement.Movement, getKey func(statement.Movement) matchKey) (unpairedIncoming, unpairedStored []statement.Movement) {
	storedIndexes := lo.GroupBy(lo.Range(len(stored)), func(index int) matchKey { return getKey(stored[index]) })
	isPaired := make([]bool, len(stored))
	for _, movement := range incoming {
		key := getKey(movement)
		if candidates := storedIndexes[key]; len(candidates) > 0 && isSameMovement(stored[candidates[0]], movement) {
			isPaired[candidates[0]] = true
			storedIndexes[key] = candidates[1:]
		} else {
			unpairedIncoming = append(unpairedIncoming, movement)
		}
	}
	return unpairedIncoming, lo.Reject(stored, func(_ statement.Movement, index int) bool { return isPaired[index] })
}

// isSameMovement compares two movements with equal keys by the strongest value that both have.
func isSameMovement(left, right statement.Movement) bool {
	switch {
	case left.FeedID != "" && right.FeedID != "":
		return left.FeedID == right.FeedID
	case left.BalanceAfter != nil && right.BalanceAfter != nil:
		return left.BalanceAfter.Equal(*right.BalanceAfter) &&
			(left.Description == right.Description || areNamesCompatible(left.Counterparty.Name, right.Counterparty.Name))
	default:
		return turkish.FoldText(left.Description) == turkish.FoldText(right.Description) &&
			(left.Reference == right.Reference || left.Reference == "" || right.Reference == "" || left.FeedID != right.FeedID)
	}
}

// areNamesCompatible allows for an unknown or truncated name.
func areNamesCompatible(left, right string) bool {
	left, right = statement.FoldName(left), statement.FoldName(right)
	return strings.HasPrefix(left, right) || strings.HasPrefix(right, left)
}

func formatBalance(movement statement.Movement) string {
	if movement.BalanceAfter == nil {
		return ""
	}
	return movement.BalanceAfter.String()
}
